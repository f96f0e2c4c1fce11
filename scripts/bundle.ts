// Bundles the proxy for the installed package: Node does not run TypeScript under node_modules.
import { join } from "node:path";

import { build } from "esbuild";

await build({
  absWorkingDir: join(import.meta.dirname, ".."),
  entryPoints: ["packages/backend/src/cli/main.ts"],
  // As deep as the source, so that the browser app is at the same relative path from both.
  outfile: "packages/backend/dist/cli/main.js",
  bundle: true,
  platform: "node",
  format: "esm",
  target: "node24",
  charset: "utf8",
  // The CommonJS dependencies load Node's own modules through `require`.
  banner: { js: 'const require = process.getBuiltinModule("node:module").createRequire(import.meta.url);' },
});
