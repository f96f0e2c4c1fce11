import { useState } from "react";
import { View } from "react-native";

import { useIsDark } from "@/theme/colorContext";
import { themedStyles } from "@/theme/themedStyles";
import { corners } from "@/theme/tokens";

import type { Size } from "./camera";
import { MapCanvas } from "./MapCanvas";
import { CAN_SHOW_MAP } from "./mapSupport";
import { findTappedStop } from "./pinLayout";
import type { TransitMapProps } from "./types";
import { useCamera } from "./useCamera";
import { useSources } from "./useSources";

/** A phone's usual card, until the real one has been measured. */
const LIKELY_SIZE: Size = { width: 358, height: 220 };

export function TransitMap(props: TransitMapProps) {
  return CAN_SHOW_MAP ? <MapCard {...props} /> : null;
}

function MapCard({ frame, label, interactive = true, onPressStop, onPan, style, ...scene }: TransitMapProps) {
  const styles = useStyles();
  const scheme = useIsDark() ? "dark" : "light";
  const [size, setSize] = useState(LIKELY_SIZE);
  const { camera, ground, noteGesture } = useCamera(frame, size);
  const { sources, placed } = useSources(scene, ground);

  return (
    <View
      style={[styles.card, style]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A screen behind another one measures as nothing in the browser.
        if (layout.width > 0 && layout.height > 0) setSize(layout);
      }}
    >
      <MapCanvas
        camera={camera}
        sources={sources}
        scheme={scheme}
        label={label}
        interactive={interactive}
        onTap={(point) => {
          const stopId = findTappedStop(point, ground.zoom, placed, scene.dots);
          if (stopId !== undefined) onPressStop?.(stopId);
        }}
        onMoved={(moved) => {
          noteGesture(moved.zoom);
          onPan?.(moved.center);
        }}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: corners.card,
    // The empty map is nearly the page's colour, so a shadow alone would not show the card's edge.
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.mapEmpty,
  },
}));
