import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/theme/tokens";

import { Text } from "./Text";

type Props = { title: string; count?: string; children?: ReactNode };

/** A title with a count in blue, and room for a control at the end. */
export function SectionHeading({ title, count, children }: Props) {
  return (
    <View style={styles.heading}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="strong">
          {title}
        </Text>
        {count !== undefined && (
          <Text variant="label" color="blueText">
            {count}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.xs },
});
