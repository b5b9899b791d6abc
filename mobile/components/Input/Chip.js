import { StyleSheet } from "react-native";
import { colors, inputSurface, space, tones } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Touchable from "../ui/Touchable.js";

export default function Chip({ label, icon, isActive, ...props }) {
  const tone = isActive ? "primary" : "neutral";
  return (
    <Touchable aria-label={label} style={[styles.chip, isActive && styles.active]} {...props}>
      <AppText variant="label" tone={tone} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
      <Icon name={icon} size={16} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: { ...inputSurface, maxWidth: "100%", flexShrink: 1, gap: space.xs, paddingHorizontal: 10 },
  active: { borderColor: colors.primary, backgroundColor: tones.primary.tint },
  label: { flexShrink: 1, fontSize: 15 },
});
