export type Mode = "bus" | "rail" | "lightRail" | "cable";
