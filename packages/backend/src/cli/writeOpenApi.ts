import { writeFileSync } from "node:fs";

import { describeApi } from "../server/openApi.ts";

writeFileSync(new URL("../../openapi.json", import.meta.url), await describeApi());
