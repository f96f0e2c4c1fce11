import type { Point } from "@transit/core";

import type { Camera } from "./camera";
import type { Scheme } from "./mapLayers";
import type { MapSources } from "./mapSources";

/** All that a map library is asked to do. `MapCanvas` has one file for phones and one for the browser. */
export type MapCanvasProps = {
  /** The canvas goes there whenever this is a new object, even an equal one. */
  camera: Camera;
  /** A source is redrawn only when it is a new object. */
  sources: MapSources;
  scheme: Scheme;
  label: string;
  interactive: boolean;
  onTap: (point: Point) => void;
  /** The camera at rest after a gesture. */
  onMoved: (camera: Camera) => void;
};

export const CAMERA_MOVE_MS = 350;
