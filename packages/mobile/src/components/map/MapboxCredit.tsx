import { useColors } from "@/theme/colorContext";

const CREDITS = [
  ["© Mapbox", "https://www.mapbox.com/about/maps"],
  ["© OpenStreetMap", "https://www.openstreetmap.org/copyright"],
  ["Improve this map", "https://apps.mapbox.com/feedback/"],
];

/** The logo and the words that Mapbox's terms require over its tiles in the browser. Phones draw their own. */
export function MapboxCredit() {
  const colors = useColors();
  return (
    <div dir="ltr" lang="en">
      {/* The logo is Mapbox's to serve: it comes in this style sheet. */}
      <link rel="stylesheet" href="https://api.mapbox.com/mapbox-gl-js/v3.0.1/mapbox-gl.css" />
      <a
        className="mapboxgl-ctrl-logo"
        href="https://www.mapbox.com/"
        target="_blank"
        rel="noreferrer"
        aria-label="Mapbox"
        style={{ position: "absolute", left: 12, bottom: 8 }}
      />
      <div
        style={{
          position: "absolute",
          right: 0,
          bottom: 0,
          // Two short lines fit in the corner that the search circle leaves free.
          width: 140,
          margin: "0 10px 4px 0",
          textAlign: "right",
          font: "10px/12px system-ui, sans-serif",
          textShadow: `0 0 3px ${colors.card}`,
        }}
      >
        {CREDITS.map(([text, href]) => (
          <a
            key={href}
            href={href}
            target="_blank"
            rel="noreferrer"
            style={{ display: "inline-block", marginLeft: 4, color: colors.secondaryText }}
          >
            {text}
          </a>
        ))}
      </div>
    </div>
  );
}
