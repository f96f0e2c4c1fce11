type Environment = Record<string, string | undefined>;

/** The app's two settings, which are fixed when it is built. Throws on any that would ship broken or leak. */
export function readBuildSettings(environment: Environment): { proxyUrl: string; mapboxToken: string } {
  const proxyUrl = (environment.PROXY_URL ?? "").trim().replace(/\/+$/, "");
  const mapboxToken = (environment.MAPBOX_TOKEN ?? "").trim();

  if (mapboxToken && !mapboxToken.startsWith("pk.")) {
    throw new Error(
      'MAPBOX_TOKEN must be a public token, which starts with "pk.". Anyone who has the app can read it, so never use a secret "sk." token.',
    );
  }
  if (proxyUrl && !(/^https?:\/\//i.test(proxyUrl) && URL.canParse(proxyUrl))) {
    throw new Error(
      `PROXY_URL must be a full address, such as https://transit.example.org. It is "${proxyUrl}".`,
    );
  }
  const isPhoneRelease = environment.NODE_ENV === "production" && environment.BUILD_TARGET !== "web";
  if (isPhoneRelease && !/^https:/i.test(proxyUrl)) {
    throw new Error(
      `A release build for phones needs the proxy's HTTPS address in PROXY_URL, which is ${proxyUrl ? `"${proxyUrl}"` : "not set"}. See docs/phone-build.md. For the browser, run "pnpm build:web".`,
    );
  }
  return { proxyUrl, mapboxToken };
}
