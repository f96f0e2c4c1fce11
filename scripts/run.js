// Usage: node run.js setup|pnpm|start|proxy|test|bench|prepare [ARGUMENTS]
// What the npm scripts run. It fetches the project's Node and pnpm through npx and installs, so that a
// checkout needs only npm. It is JavaScript because it has to start on Node 20.
import { execSync, spawn } from "node:child_process";
import { once } from "node:events";
import { basename, join, resolve } from "node:path";

import { undoGlobalLink } from "./undoGlobalLink.js";

const TOOLCHAIN = "-p node@24.24.0 -p pnpm@10.34.11";
const ROOT = resolve(import.meta.dirname, "..");

const PROXY = "packages/backend/src/cli/main.ts";
const BUILD_WEB = "packages/mobile/scripts/buildWeb.ts";

const [task, ...args] = process.argv.slice(2);

// pnpm's own install runs `prepare` too, where there is no package to build.
const { npm_execpath: packageManager = "", npm_command: asked } = process.env;
if (task === "prepare" && /pnpm/.test(basename(packageManager)) && asked !== "pack") process.exit(0);

// `npm install --global` and `npm pack --dry-run` pass these down, and they would turn our installs into theirs.
const env = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => !/^npm_config_(global|location|dry_run)$/i.test(name)),
);
env.PATH = execSync(`npx --yes --prefer-offline ${TOOLCHAIN} -- node -p process.env.PATH`, {
  cwd: ROOT,
  env,
  stdio: ["ignore", "pipe", "inherit"],
  encoding: "utf8",
}).trim();

let running;
for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => running?.kill(signal));
// A signal to npm alone ends the shell that it started, and goes no further.
const shell = process.ppid;
setInterval(() => process.ppid !== shell && running?.kill(), 200).unref();

async function run(command, commandArgs, options) {
  running = spawn(command, commandArgs, { cwd: ROOT, env, stdio: "inherit", ...options });
  const [code] = await once(running, "exit");
  if (code !== 0) process.exit(code ?? 1);
}

// npm moves to the project's root, but a path on the command line means one in the caller's folder.
const inCallersFolder = { cwd: process.env.INIT_CWD ?? process.cwd() };
// Preparations speak on stderr: stdout belongs to the task, or to `npm pack`.
const onStderr = { stdio: ["ignore", 2, 2] };

const node = (script, scriptArgs, options) => run("node", [join(ROOT, script), ...scriptArgs], options);
const pnpm = (pnpmArgs, options) =>
  run("pnpm", pnpmArgs, { shell: process.platform === "win32", ...options });

// No dependency needs its build script, and without scripts this install cannot come back here.
const INSTALL = ["install", "--frozen-lockfile", "--ignore-scripts", "--prod=false", "--loglevel=error"];

const setup = () => pnpm(INSTALL, onStderr);
// The proxy serves this build and lets it call no other, so an address set for a phone stays out of it.
const buildWeb = () => node(BUILD_WEB, [], { ...onStderr, env: { ...env, PROXY_URL: "" } });
const bundle = () => node("scripts/bundle.ts", [], onStderr);
const proxy = () => node(PROXY, args, inCallersFolder);

const TASKS = {
  setup: [setup],
  pnpm: [() => pnpm(args)],
  start: [setup, buildWeb, proxy],
  proxy: [setup, proxy],
  test: [setup, () => pnpm(["run", "check"])],
  bench: [setup, () => node("bench/main.ts", args, inCallersFolder)],
  prepare: [setup, buildWeb, bundle, () => undoGlobalLink(ROOT, env)],
};

for (const step of TASKS[task]) await step();
