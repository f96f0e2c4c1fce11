import { createContext, type ReactNode, use } from "react";
import { useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

const ColorContext = createContext(lightColors);

export function ColorProvider({ children }: { children: ReactNode }) {
  return (
    <ColorContext value={useColorScheme() === "dark" ? darkColors : lightColors}>{children}</ColorContext>
  );
}

export function useColors(): Colors {
  return use(ColorContext);
}

export function useIsDark(): boolean {
  return useColors() === darkColors;
}
