import { symlinkSync } from "node:fs";
import { join, resolve } from "node:path";

import { LANGUAGES, metresBetween } from "@transit/core";
import { beforeAll, describe, expect, test } from "vitest";

import { isoDateOf } from "./serviceDays.ts";
import { scratchFolder, timetableOfZip } from "./testing/testTimetable.ts";
import { timetableApi } from "./testing/timetableApi.ts";

const { NATIONAL_FEED, NATIONAL_LEGACY_FEED } = process.env;

describe.skipIf(!NATIONAL_FEED)(
  "on the national feed (skipped unless NATIONAL_FEED names its zip)",
  { timeout: 600_000 },
  () => {
    let timetable;
    let api;

    beforeAll(async () => {
      timetable = await timetableOfZip(NATIONAL_FEED, Date.now());
      api = timetableApi(timetable, isoDateOf(timetable.firstDay));
    }, 600_000);

    test("every line has a route and a frequency, and is found by its number in each of its cities", async () => {
      for (const { id, shortName } of timetable.lines) {
        const { stops, shape } = await api.get(`/lines/${id}/route`);
        expect(Math.min(stops.length, shape.coordinates.length), id).toBeGreaterThan(1);
        await api.get(`/lines/${id}/frequency`);
        for (const city of shortName ? (await api.get(`/lines/${id}`)).cities : []) {
          expect(await api.get("/lines", { short: shortName, city }), city).toContainEqual(
            expect.objectContaining({ id }),
          );
        }
      }
    });

    test("every city is suggested for its name and picked by it, in every language", async () => {
      for (const city of timetable.cities) {
        for (const lang of LANGUAGES) {
          expect(await api.get("/cities", { q: city.name[lang], lang })).toContain(city.name[lang]);
          expect(timetable.citiesNamed(city.name[lang]).includes(city), city.name[lang]).toBe(true);
        }
      }
    });

    test("every stop's street is found in its city, and its house at a stop with that address", async () => {
      const addressed = timetable.stops.filter((stop) => /[\p{L}\d]/u.test(stop.street.he) && stop.city.he);
      const byAddress = Map.groupBy(addressed, (stop) => `${stop.city.he} ${stop.houseNumber}`);
      const missed = [];
      for (const stop of addressed) {
        const street = `${stop.street.he} ${stop.houseNumber ?? ""}`;
        const found = await api.get("/geocode", { street, city: stop.city.he });
        const english = await api.get("/geocode", { street: stop.street.en, city: stop.city.en });
        const atAddress = (other) => metresBetween(found, other) < 1;
        const isRight =
          stop.houseNumber === null
            ? found.lat
            : byAddress.get(`${stop.city.he} ${stop.houseNumber}`).some(atAddress);
        if (!isRight || !english.lat) missed.push(`${street} (${stop.street.en}), ${stop.city.he}`);
      }
      expect(missed).toEqual([]);
    });

    test("facing stops read differently", () => {
      const alike = timetable.stops
        .filter((stop) => stop.towards && stop.bearing !== null)
        .flatMap((a) =>
          timetable
            .stopsWithin(a, 140)
            .filter(
              ({ stop: b }) => b.bearing !== null && Math.cos(((a.bearing - b.bearing) * Math.PI) / 180) < 0,
            )
            .filter(({ stop: b }) => LANGUAGES.some((lang) => a.towards[lang] === b.towards?.[lang]))
            .map(({ stop: b }) => [a.code, b.code]),
        );
      expect(alike).toEqual([]);
    });

    function expectSavedIdsToOpen(from, to) {
      const lostStops = from.stops.filter((stop) => to.stopById(stop.id)?.name.he !== stop.name.he);
      const lostLines = from.lines.filter((line) => to.lineById(line.id)?.shortName !== line.shortName);
      expect([...lostStops, ...lostLines].map(({ id }) => id)).toEqual([]);
    }

    test("saved stops and lines open without the side file", async () => {
      using folder = scratchFolder();
      symlinkSync(resolve(NATIONAL_FEED), join(folder.path, "feed.zip"));
      const alone = await timetableOfZip(join(folder.path, "feed.zip"), Date.now());
      expectSavedIdsToOpen(timetable, alone);
      expectSavedIdsToOpen(alone, timetable);
    });

    test("saved stops and lines open after a change of format", async ({ skip }) => {
      skip(!NATIONAL_LEGACY_FEED, "NATIONAL_LEGACY_FEED does not name the same network in the legacy format");
      const legacy = await timetableOfZip(NATIONAL_LEGACY_FEED, Date.now());
      expectSavedIdsToOpen(timetable, legacy);
      expectSavedIdsToOpen(legacy, timetable);
    });
  },
);
