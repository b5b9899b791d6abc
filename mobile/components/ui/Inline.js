import { StyleSheet, View } from "react-native";
import { space } from "../../styles/theme.js";

/** Children side by side. With `wrap`, those that do not fit go to the next line. */
export default function Inline({ gap = "sm", wrap = false, style, ...props }) {
  return <View style={[styles.row, { gap: space[gap] }, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" },
});
