import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";

import { expect, onTestFinished, vi } from "vitest";

const MAIN = join(import.meta.dirname, "../main.ts");

interface Surroundings {
  cwd?: string;
  env?: Record<string, string>;
  /** A shell command to run first, such as a `ulimit`. */
  before?: string;
}

/** The program in a process of its own, with none of the developer's keys or addresses. */
export function runProgram(args: string[], { cwd, env, before = ":" }: Surroundings = {}) {
  const child = spawn("sh", ["-c", `${before}; exec "$@"`, "sh", process.execPath, MAIN, ...args], {
    cwd,
    env: { PATH: process.env.PATH, ...env },
  });
  onTestFinished(() => void child.kill());
  let output = "";
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (output += chunk));
  const ended = once(child, "close").then(([code]) => ({ code, output }));

  async function printed(pattern: RegExp) {
    await vi.waitFor(() => expect(output).toMatch(pattern), 30_000);
    return pattern.exec(output)[0];
  }
  return {
    ended,
    printed,
    url: () => printed(/http:\/\/localhost:\d+/),
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
  };
}
