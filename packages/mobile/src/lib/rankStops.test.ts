import { DEMO_CENTER, movePoint } from "@transit/core";
import { expect, test } from "vitest";

import { rankStops } from "./rankStops";

const NORTH = 0;
const SOUTH = 180;

const stopAt = (id, bearing, metres, dropOffOnly = false) => ({
  id,
  lines: [{ dropOffOnly }],
  ...movePoint(DEMO_CENTER, bearing, metres),
});
const idsOf = ({ rows }) => rows.map(({ stop }) => stop.id);

test("all of 150 stops are listed, the closest first though it came last", () => {
  const stops = Array.from({ length: 150 }, (_, index) => stopAt(index, index * 37, 480 - index * 3));
  expect(idsOf(rankStops(stops, DEMO_CENTER, 500))).toEqual(stops.map(({ id }) => id).reverse());
});

test("an empty radius offers the nearest stops beyond it", () => {
  const ranking = rankStops([stopAt("far", NORTH, 1400)], DEMO_CENTER, 500);
  expect(ranking.areBeyondRadius).toBe(true);
  expect(ranking.rows[0].distanceM).toBeCloseTo(1400);
});

test.each([
  [8, ["north", "south"]],
  [30, ["south", "north"]],
])("after a move of %i m between stops 100 m and 104 m away the order is %j", (metres, order) => {
  const stops = [stopAt("north", NORTH, 100), stopAt("south", SOUTH, 104)];
  const { rows } = rankStops(stops, DEMO_CENTER, 500);
  expect(idsOf(rankStops(stops, movePoint(DEMO_CENTER, SOUTH, metres), 500, rows))).toEqual(order);
});

test("a stop on the radius's edge does not blink out with a wobble", () => {
  const stops = [stopAt("near", NORTH, 50), stopAt("edge", NORTH, 497)];
  const wobbled = movePoint(DEMO_CENTER, SOUTH, 8);
  expect(idsOf(rankStops(stops, wobbled, 500, rankStops(stops, DEMO_CENTER, 500).rows))).toEqual([
    "near",
    "edge",
  ]);
  expect(idsOf(rankStops(stops, wobbled, 500))).toEqual(["near"]);
});

test("a radius with nowhere to board offers the stops beyond it too", () => {
  const stops = [stopAt("terminus", NORTH, 70, true), stopAt("junction", SOUTH, 900)];
  expect(idsOf(rankStops(stops, DEMO_CENTER, 500))).toEqual(["terminus", "junction"]);
});
