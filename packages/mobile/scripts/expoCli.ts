import { spawnSync } from "node:child_process";
import { createRequire } from "node:module";
import path from "node:path";

export const APP_ROOT = path.resolve(import.meta.dirname, "..");

/** Runs Expo's command line in the app's folder, off the network. Its output is shown only if it fails. */
export function runExpo(args: string[], environment: Record<string, string> = {}): void {
  const cli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, ...args], {
    cwd: APP_ROOT,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...environment },
    encoding: "utf8",
    maxBuffer: Infinity,
  });
  if (status !== 0) throw new Error(`"expo ${args.join(" ")}" failed:\n${stdout}${stderr}`);
}
