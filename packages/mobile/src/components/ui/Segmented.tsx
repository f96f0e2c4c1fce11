import { View } from "react-native";

import { themedStyles } from "@/theme/themedStyles";
import { corners, space } from "@/theme/tokens";

import { Text } from "./Text";
import { Touchable } from "./Touchable";

type Props<Value> = {
  label: string;
  options: readonly { value: Value; label: string; spoken?: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

/** One choice among a few, as a pill of pills. */
export function Segmented<Value extends string | number>({ label, options, value, onChange }: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spoken}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isChosen && styles.chosen]}
          >
            <Text variant="label" color={isChosen ? "onTint" : "secondaryText"} centered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    padding: space.xs,
    borderRadius: corners.sheet,
    backgroundColor: colors.sunken,
  },
  segment: { flexGrow: 1, justifyContent: "center", paddingHorizontal: space.sm, borderRadius: corners.pill },
  chosen: { backgroundColor: colors.chosen, boxShadow: `0 1px 4px ${colors.shadow}` },
}));
