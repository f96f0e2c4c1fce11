/** The measures, in points, that the map's images are drawn to and laid out by. */
export const RADII = { pin: 12, arrow: 6.5, dot: 6.5, speck: 3.5 } as const;

/** From the middle of a pin's head to its tip, which touches the stop. */
export const PIN_LENGTH = 18;

/** Pixels in an image for each point on screen. */
export const IMAGE_SCALE = 3;
