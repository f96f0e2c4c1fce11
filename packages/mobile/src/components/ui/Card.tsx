import { View, type ViewProps } from "react-native";

import { themedStyles } from "@/theme/themedStyles";
import { corners } from "@/theme/tokens";

export function Card({ style, ...props }: ViewProps) {
  const styles = useStyles();
  return <View style={[styles.card, style]} {...props} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: corners.card,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
