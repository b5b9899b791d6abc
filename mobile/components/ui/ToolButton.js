import { StyleSheet } from "react-native";
import { radius, space, tones, touch } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

/** An icon over its label. Several share a row. */
export default function ToolButton({ icon, label, isSelected, onPress }) {
  return (
    <Touchable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tool, isSelected && styles.selected]}
    >
      <Icon name={icon} size={24} tone="primary" />
      <AppText variant="small" tone="primary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    minHeight: touch.answer,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: space.xs,
    borderRadius: radius.control,
  },
  selected: {
    backgroundColor: tones.primary.tint,
    borderWidth: 1.5,
    borderColor: tones.primary.color,
  },
  label: { textAlign: "center" },
});
