import { StyleSheet, View } from "react-native";
import { colors, radius, space, tones } from "../../styles/theme.js";
import { formatMoment, joinParts } from "../../utils/format.js";
import AppText from "./AppText.js";
import Badge from "./Badge.js";
import Icon from "./Icon.js";
import Inline from "./Inline.js";
import Stack from "./Stack.js";

export default function TimelineEntry({
  icon,
  tone = "neutral",
  title,
  text,
  by,
  at,
  isUnsent,
  isLast,
  children,
}) {
  return (
    <View style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.dot, { backgroundColor: tones[tone].tint }]}>
          <Icon name={icon} size={16} tone={tone} />
        </View>
        {!isLast && <View style={styles.line} />}
      </View>
      <Stack gap="xs" grow>
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption">{joinParts(by, formatMoment(at))}</AppText>
        {Boolean(text) && <AppText selectable>{text}</AppText>}
        {isUnsent && (
          <Inline>
            <Badge label="Not sent yet" icon="time-outline" tone="waiting" />
          </Inline>
        )}
        {children}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: "row", gap: space.md },
  rail: { alignItems: "center" },
  dot: {
    width: 30,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  line: { flex: 1, width: 2, marginBottom: -space.md, backgroundColor: colors.divider },
});
