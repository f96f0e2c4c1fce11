import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { text } from "node:stream/consumers";

interface ImportProcess {
  feed: string;
  dataDir: string;
  signal: AbortSignal;
  /** Takes the import's output, which otherwise goes to the terminal. */
  onLine?: (line: string) => void;
}

/** Runs this program's own `import`, so that its memory, its minute of work and any crash stay out of the server. */
export async function importInChild({ feed, dataDir, signal, onLine }: ImportProcess): Promise<void> {
  const child = spawn(process.execPath, [process.argv[1]!, "import", `--data=${dataDir}`, "--", feed], {
    stdio: ["ignore", onLine ? "pipe" : "inherit", "pipe"],
    signal,
  });
  if (onLine) createInterface(child.stdout!).on("line", onLine);

  const [complaint, [code, killedBy]] = await Promise.all([text(child.stderr!), once(child, "close")]);
  if (code !== 0) throw new Error(complaint.trim() || `The import was stopped by ${killedBy}.`);
}
