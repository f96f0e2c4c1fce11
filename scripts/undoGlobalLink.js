import { existsSync, mkdirSync, realpathSync, unlinkSync } from "node:fs";
import { basename, join } from "node:path";

/**
 * `npm install --global GIT_URL` prepares its temporary clone with an install that is global too, and so
 * links the package's folder to the clone. npm then unpacks through that link, deletes the clone and
 * reports success. Putting back the empty folder that it expects lets the package land there.
 */
export function undoGlobalLink(root, env) {
  // npm sets this during that inner install, which still needs its link.
  if (env["_PACOTE_NO_PREPARE_"] || !basename(root).startsWith("git-clone")) return;
  const lib = process.platform === "win32" ? "" : "lib";
  const installed = join(env.npm_config_global_prefix ?? "", lib, "node_modules", "transit-realtime");
  if (!existsSync(installed) || realpathSync(installed) !== root) return;
  unlinkSync(installed);
  mkdirSync(installed);
}
