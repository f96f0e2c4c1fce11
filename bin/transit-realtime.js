#!/usr/bin/env node
// Apart from the bundle, and in old syntax, so that an old Node gets as far as saying what is wrong.
if (Number.parseInt(process.versions.node, 10) < 24) {
  console.error(`transit-realtime needs Node.js 24 or later, and this is ${process.version}.`);
  process.exit(1);
}

void import("../packages/backend/dist/cli/main.js");
