import { common } from "./messages/common";
import { favorites } from "./messages/favorites";
import { line } from "./messages/line";
import { location } from "./messages/location";
import { nearby } from "./messages/nearby";
import { search } from "./messages/search";
import { settings } from "./messages/settings";
import { stop } from "./messages/stop";
import { time } from "./messages/time";
import { transit } from "./messages/transit";

export const catalog = { common, favorites, line, location, nearby, search, settings, stop, time, transit };

type Catalog = typeof catalog;

type Entry = {
  [Area in keyof Catalog]: {
    [Name in keyof Catalog[Area] & string]: { key: `${Area}.${Name}`; message: Catalog[Area][Name] };
  }[keyof Catalog[Area] & string];
}[keyof Catalog];

/** Each message key with its English text. */
export type EnglishByKey = { [Each in Entry as Each["key"]]: Each["message"]["en"] };
