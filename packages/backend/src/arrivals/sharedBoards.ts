import type { Visit } from "../integrations/siri/types.ts";
import type { Stop } from "../timetable/types.ts";
import { briefBoard, type View } from "./service.ts";

const [OPEN, COMMA, CLOSE] = [Buffer.from("["), Buffer.from(","), Buffer.from("]")];

/**
 * Gives Nearby's boards for some stops as JSON. Under load, riders' batches overlap on the busy stops, so
 * each board is built once for all who ask about the same instant.
 */
export function createSharedBoards() {
  const boards = new Map<string, { stop: Stop; visits: Visit[]; json: Buffer }>();
  let builtFor = 0;

  function boardJson(view: View, stop: Stop, visits: Visit[]): Buffer {
    const key = view.lang + stop.code;
    const shared = boards.get(key);
    if (shared?.stop === stop && shared.visits === visits) return shared.json;
    const json = Buffer.from(JSON.stringify(briefBoard(view, stop, visits)));
    boards.set(key, { stop, visits, json });
    return json;
  }

  return (view: View, stops: Stop[], visits: Visit[][]): Buffer => {
    if (view.now !== builtFor) boards.clear();
    builtFor = view.now;
    const parts = stops.flatMap((stop, index) => [COMMA, boardJson(view, stop, visits[index]!)]);
    return Buffer.concat([OPEN, ...parts.slice(1), CLOSE]);
  };
}
