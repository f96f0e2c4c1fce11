import { Command, InvalidArgumentError, Option } from "commander";

import manifest from "../../../../package.json" with { type: "json" };
import { DEFAULT_REQUESTS_PER_MINUTE } from "../server/rateLimit.ts";
import { importCommand } from "./importCommand.ts";
import { DEFAULT_DATA_DIR, serveCommand, startCommand } from "./serveCommand.ts";
import { MINISTRY } from "./settings.ts";

const FEED_HELP = `a GTFS zip, or "${MINISTRY}" to download the national feed`;
const DATA_HELP = `the folder that holds the timetable (default: "${DEFAULT_DATA_DIR}")`;

const ENVIRONMENT_HELP = `
Environment:
  SIRI_KEY                  the Ministry's key, which switches live times on
  SIRI_URL                  the live service's address, up to the "?"
  SIRI_REQUESTS_PER_SECOND  this process's share of the live service
  GTFS_URL                  where "${MINISTRY}" is downloaded from
  GTFS_NETWORKS_URL         its side file (default: beside GTFS_URL)`;

function wholeNumberUpTo(max: number) {
  return (text: string) => {
    if (/^\d+$/.test(text) && Number(text) <= max) return Number(text);
    throw new InvalidArgumentError(`It must be a whole number from 0 to ${max}.`);
  };
}

function withServeOptions(command: Command, logLevel: string): Command {
  return command
    .option("--feed <feed>", `${FEED_HELP} and keep it current`)
    .option("--data <dir>", DATA_HELP)
    .option("--port <port>", "0 picks a free one", wholeNumberUpTo(65_535), 8080)
    .option("--host <address>", "0.0.0.0 lets other machines connect", "127.0.0.1")
    .option("--trust-proxy <addresses>", "reverse proxies to believe, comma-separated", (text) =>
      text.split(",").map((address) => address.trim()),
    )
    .option(
      "--rate-limit <count>",
      "requests a minute from one address; 0 for no limit",
      wholeNumberUpTo(1e9),
      DEFAULT_REQUESTS_PER_MINUTE,
    )
    .addOption(
      new Option("--log-level <level>", '"info" logs each request')
        .choices(["info", "warn", "error", "silent"])
        .default(logLevel),
    );
}

const program = new Command(manifest.name)
  .description("Serves the app and its proxy: on a demo network, or on a real one with --feed.")
  .version(manifest.version)
  .enablePositionalOptions()
  .addHelpText("afterAll", ENVIRONMENT_HELP)
  .hook("preSubcommand", (root, subcommand) => {
    if (root.options.some((option) => root.getOptionValueSource(option.attributeName()) === "cli")) {
      throw new Error(`Options go after "${subcommand.name()}".`);
    }
  });

withServeOptions(program, "warn").action(startCommand);

program
  .command("import")
  .description("build the timetable; a running server takes it up")
  .argument("<feed>", FEED_HELP)
  .option("--data <dir>", DATA_HELP)
  .action((feed: string, { data = DEFAULT_DATA_DIR }) => importCommand(feed, data));

withServeOptions(program.command("serve"), "info")
  .description("serve the stored timetable, never the demo")
  .action(serveCommand);

try {
  await program.parseAsync();
} catch (error) {
  console.error((error as Error).message);
  process.exit(1);
}
