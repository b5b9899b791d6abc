import { StyleSheet } from "react-native";
import { space, tones } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Inline from "./Inline.js";

export default function Badge({ label, icon, tone = "neutral" }) {
  return (
    <Inline gap="xs" style={[styles.badge, { backgroundColor: tones[tone].tint }]}>
      <Icon name={icon} size={14} tone={tone} />
      <AppText variant="small" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  badge: { maxWidth: "100%", paddingHorizontal: space.sm, paddingVertical: 3, borderRadius: 12 },
  label: { flexShrink: 1 },
});
