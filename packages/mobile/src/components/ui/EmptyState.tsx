import type { LucideIcon } from "lucide-react-native";
import type { ReactNode } from "react";
import { View } from "react-native";

import { themedStyles } from "@/theme/themedStyles";
import { corners, space } from "@/theme/tokens";

import { Card } from "./Card";
import { Icon } from "./Icon";
import { Text } from "./Text";

type Props = {
  glyph: LucideIcon;
  title: string;
  detail?: string;
  /** The ways forward, as buttons. */
  children?: ReactNode;
};

/** A card in place of content that is not there. */
export function EmptyState({ glyph, title, detail, children }: Props) {
  const styles = useStyles();
  return (
    <Card role="status" style={styles.card}>
      <View style={styles.disc}>
        <Icon glyph={glyph} size={26} color="onTint" />
      </View>
      <Text variant="rowTitle" centered>
        {title}
      </Text>
      {detail !== undefined && (
        <Text color="secondaryText" centered>
          {detail}
        </Text>
      )}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { gap: space.sm, padding: space.xl },
  disc: {
    alignSelf: "center",
    marginBottom: space.xs,
    padding: space.gutter,
    borderRadius: corners.pill,
    backgroundColor: colors.tint,
  },
  actions: { gap: space.sm, marginTop: space.sm },
}));
