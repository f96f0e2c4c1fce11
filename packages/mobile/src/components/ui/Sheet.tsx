import X from "lucide-react-native/icons/x";
import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useLocale } from "@/i18n/localeContext";
import { themedStyles } from "@/theme/themedStyles";
import { COLUMN_WIDTH, corners, space } from "@/theme/tokens";

import { DirectedView } from "./DirectedView";
import { RoundButton } from "./RoundButton";
import { Text } from "./Text";

type Props = { title: string; onClose: () => void; children: ReactNode };

/** A bottom sheet, open while it is mounted. Content that can overflow brings its own scroll view. */
export function Sheet({ title, onClose, children }: Props) {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.xxl }]}>
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <DirectedView style={[styles.sheet, { paddingBottom: insets.bottom + space.gutter }]}>
          <View style={styles.header}>
            <Text role="heading" aria-level={2} variant="rowTitle" style={styles.title}>
              {title}
            </Text>
            <RoundButton glyph={X} label={t("common.close")} onPress={onClose} />
          </View>
          {children}
        </DirectedView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, alignItems: "center", justifyContent: "flex-end", backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    gap: space.md,
    width: "100%",
    maxWidth: COLUMN_WIDTH,
    padding: space.gutter,
    borderTopLeftRadius: corners.sheet,
    borderTopRightRadius: corners.sheet,
    backgroundColor: colors.card,
  },
  header: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1, paddingHorizontal: space.xs },
}));
