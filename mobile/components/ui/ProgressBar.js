import { StyleSheet, View } from "react-native";
import { colors, tones } from "../../styles/theme.js";

export default function ProgressBar({ fraction, label, tone = "primary" }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: tones[tone].color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: 4, overflow: "hidden", backgroundColor: colors.divider },
  fill: { height: "100%", borderRadius: 4 },
});
