import Trash from "lucide-react-native/icons/trash";
import { type ReactNode, useState } from "react";
import { I18nManager } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { useLocale } from "@/i18n/localeContext";
import { themedStyles } from "@/theme/themedStyles";
import { corners, space } from "@/theme/tokens";

import { Card } from "./Card";
import { DirectedView } from "./DirectedView";
import { Icon } from "./Icon";
import { Text } from "./Text";

const REMOVING_SWIPE = 120;

const QUICK_SPRING = { mass: 0.5, damping: 40 };

type Props = {
  removeLabel: string;
  onRemove: () => void;
  /** A browser ends a mouse drag with a click, so the content disables its buttons during a swipe. */
  children: (isSwiping: boolean) => ReactNode;
};

/** A card that a swipe against the reading direction removes. Its content offers a button for the same. */
export function SwipeRow({ removeLabel, onRemove, children }: Props) {
  const styles = useStyles();
  const { isRtl } = useLocale();
  const [isSwiping, setSwiping] = useState(false);
  const renderUnderside = () => (
    <DirectedView aria-hidden style={styles.underside}>
      <Text variant="label" color="errorText">
        {removeLabel}
      </Text>
      <Icon glyph={Trash} color="errorText" />
    </DirectedView>
  );
  return (
    <Card>
      {/* The swipeable measures itself in the platform's direction, which in a browser is always left to right. */}
      <DirectedView direction={I18nManager.isRTL ? "rtl" : "ltr"}>
        <Swipeable
          {...(isRtl ? { renderLeftActions: renderUnderside } : { renderRightActions: renderUnderside })}
          leftThreshold={isRtl ? REMOVING_SWIPE : Infinity}
          rightThreshold={isRtl ? Infinity : REMOVING_SWIPE}
          animationOptions={QUICK_SPRING}
          onSwipeableOpenStartDrag={() => setSwiping(true)}
          onSwipeableClose={() => setSwiping(false)}
          onSwipeableWillOpen={onRemove}
          containerStyle={styles.clip}
        >
          <DirectedView style={styles.row}>{children(isSwiping)}</DirectedView>
        </Swipeable>
      </DirectedView>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  clip: { borderRadius: corners.card },
  row: { flexDirection: "row", alignItems: "center", paddingEnd: space.xs, backgroundColor: colors.card },
  underside: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: space.sm,
    width: "100%",
    paddingHorizontal: space.lg,
    backgroundColor: colors.errorTint,
  },
}));
