import { useState } from "react";

import { type Camera, fitCamera, type Size, toPixel } from "./camera";
import type { Ground } from "./pinLayout";
import type { MapFrame } from "./types";

type View = { key: string; size: Size; camera: Camera; ground: Ground; isMoved: boolean };

function fitView(frame: MapFrame, size: Size): View {
  const camera = fitCamera(frame, size);
  const { x, y } = toPixel(camera.center, camera.zoom);
  const [across, down] = [size.width / 2, size.height / 2];
  const edges = { left: x - across, right: x + across, top: y - down, bottom: y + down };
  return { key: frame.key, size, camera, ground: { zoom: camera.zoom, edges }, isMoved: false };
}

/** Fits the frame when its key changes, and again on a resize unless the rider has moved the map since. */
export function useCamera(frame: MapFrame, size: Size) {
  const [view, setView] = useState(() => fitView(frame, size));
  const isResized = view.size.width !== size.width || view.size.height !== size.height;
  if (view.key !== frame.key || (isResized && !view.isMoved)) setView(fitView(frame, size));

  return {
    camera: view.camera,
    ground: view.ground,
    noteGesture: (zoom: number) => setView((current) => ({ ...current, ground: { zoom }, isMoved: true })),
  };
}
