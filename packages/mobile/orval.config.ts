import { defineConfig } from "orval";

export default defineConfig({
  proxy: {
    input: "../backend/openapi.json",
    output: {
      target: "src/api/generated/proxy.ts",
      client: "axios-functions",
      clean: true,
      urlEncodeParameters: true,
    },
  },
});
