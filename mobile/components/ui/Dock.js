import { StyleSheet } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { colors, space } from "../../styles/theme.js";

/** Holds a screen's main buttons in thumb reach, and above the keyboard when it is open. */
export default function Dock({ bottom, onLayout, children }) {
  return (
    <KeyboardStickyView
      offset={{ opened: bottom.inset + bottom.tabBar }}
      onLayout={onLayout}
      style={[styles.dock, { paddingBottom: space.md + bottom.inset }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  dock: {
    gap: space.sm,
    paddingTop: space.md,
    paddingHorizontal: space.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
});
