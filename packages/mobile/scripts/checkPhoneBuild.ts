// Usage: node checkPhoneBuild.ts. Does all of a phone build that needs no platform SDK, and checks what it asks for.
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { APP_ROOT, runExpo } from "./expoCli.ts";

const SETTINGS = { PROXY_URL: "https://transit.example.org", MAPBOX_TOKEN: "pk.example" };

const EXPECTED_PERMISSIONS = [
  "android.permission.ACCESS_COARSE_LOCATION",
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.INTERNET",
  "NSLocationWhenInUseUsageDescription",
];
const NETWORK_PERMISSIONS = [
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.ACCESS_WIFI_STATE",
  // The development client finds the bundler with this, and strips it from a release build.
  "NSLocalNetworkUsageDescription",
];

/** Prebuild rewrites package.json and replaces the native folders, so it runs on a copy of what it reads. */
function prebuildIn(copy: string): void {
  for (const entry of ["app.config.ts", "package.json", "assets", "scripts", "src/theme"]) {
    fs.cpSync(path.join(APP_ROOT, entry), path.join(copy, entry), { recursive: true });
  }
  fs.symlinkSync(path.join(APP_ROOT, "node_modules"), path.join(copy, "node_modules"), "junction");
  runExpo(["prebuild", copy, "--no-install"], SETTINGS);
}

function readPermissions(project: string): string[] {
  const read = (pattern: string) =>
    fs
      .globSync(pattern, { cwd: project })
      .map((file) => fs.readFileSync(path.join(project, file), "utf8"))
      .join("");
  const android = read("android/app/src/main/AndroidManifest.xml").matchAll(
    /<uses-permission(?![^>]*tools:node="remove")[^>]*android:name="([^"]+)"/g,
  );
  const ios = read("ios/*/Info.plist").matchAll(/<key>(\w*UsageDescription\w*|UIBackgroundModes)<\/key>/g);
  return [...android, ...ios].map(([, name]) => name!);
}

function checkPermissions(asked: string[]): void {
  const allowed = [...EXPECTED_PERMISSIONS, ...NETWORK_PERMISSIONS];
  const faults = [
    ...asked.filter((name) => !allowed.includes(name)).map((name) => `asks for ${name}`),
    ...EXPECTED_PERMISSIONS.filter((name) => !asked.includes(name)).map((name) => `lacks ${name}`),
  ];
  if (faults.length > 0) {
    throw new Error(
      `The app needs the network and location while in use, and no more. It ${faults.join(", ")}.`,
    );
  }
}

const scratch = fs.mkdtempSync(path.join(os.tmpdir(), "phone-build-"));
try {
  const project = path.join(scratch, "project");
  prebuildIn(project);
  const permissions = readPermissions(project);
  checkPermissions(permissions);
  console.log(`The native projects ask for: ${permissions.join(", ")}`);

  const bundles = path.join(scratch, "bundles");
  runExpo(["export", "--platform", "ios", "--platform", "android", "--output-dir", bundles], SETTINGS);
  console.log("The app bundles for iOS and Android.");
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
} finally {
  fs.rmSync(scratch, { recursive: true, force: true });
}
