import type { FeedSource, Header } from "./FeedSource.ts";
import type { Trip } from "./readTrips.ts";
import { ABSENT, type Row } from "./Row.ts";
import { tidyName } from "./spelling.ts";
import type { FeedId, FeedStop, Translation } from "./types.ts";

type Records = { agencies: Map<string, string>; stops: Map<FeedId, FeedStop>; trips: Map<FeedId, Trip> };

const LANGUAGES = new Map<string, keyof Translation>([
  ["en", "en"],
  ["ar", "ar"],
]);

/** The legacy table names the Hebrew text itself; the ten-day one names a record that has it. */
function hebrewReader(header: Header, { agencies, stops, trips }: Records): (row: Row) => string | undefined {
  const legacyColumn = header.optional("trans_id");
  if (legacyColumn !== ABSENT) return (row) => tidyName(row.text(legacyColumn));

  const fieldColumn = header.required("field_name");
  const recordColumn = header.optional("record_id");
  const valueColumn = header.optional("field_value");
  return (row) => {
    const value = row.text(valueColumn);
    if (value) return tidyName(value);
    switch (row.text(fieldColumn)) {
      case "trip_headsign":
        return trips.get(row.id(recordColumn))?.journey.headsign;
      case "stop_name":
        return stops.get(row.id(recordColumn))?.name;
      case "agency_name":
        return agencies.get(row.text(recordColumn));
      default:
        return undefined;
    }
  };
}

/** Translations by the Hebrew text. Where records of one name disagree, the first wins. */
export async function readTranslations(
  source: FeedSource,
  records: Records,
): Promise<Map<string, Translation>> {
  const translations = new Map<string, Translation>();
  await source.read("translations.txt", (header) => {
    const hebrewOf = hebrewReader(header, records);
    const languageColumn = header.required(header.optional("lang") === ABSENT ? "language" : "lang");
    const textColumn = header.required("translation");
    return (row) => {
      const hebrew = hebrewOf(row);
      if (!hebrew) return;
      const translation = translations.get(hebrew) ?? {};
      if (translation.en && translation.ar) return;
      const language = LANGUAGES.get(row.text(languageColumn).slice(0, 2).toLowerCase());
      if (!language || translation[language]) return;
      translation[language] = tidyName(row.text(textColumn));
      translations.set(hebrew, translation);
    };
  });
  return translations;
}
