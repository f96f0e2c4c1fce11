import type { App } from "../http/app.ts";
import type { RouteContext } from "../http/context.ts";
import { sendJson } from "../http/sendJson.ts";
import { geocodeContract, listCitiesContract } from "./contract.ts";
import { geocode } from "./geocode.ts";
import { suggestCities } from "./suggestCities.ts";

export function registerPlaceRoutes(app: App, context: RouteContext): void {
  app.get("/geocode", { schema: geocodeContract }, ({ query }, reply) => {
    const found = context
      .timetable()
      .citiesNamed(query.city)
      .map((city) => geocode(city, query.street))
      .find((point) => point !== undefined);
    sendJson(reply, found ? { lat: found.lat, lon: found.lon } : {}, "timetable");
  });

  app.get("/cities", { schema: listCitiesContract }, ({ query }, reply) => {
    const { cities } = context.timetable();
    const matching = query.q === undefined ? cities : suggestCities(cities, query.q);
    sendJson(reply, [...new Set(matching.map((city) => city.name[query.lang]))], "timetable");
  });
}
