import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../styles/theme.js";
import AppText from "./AppText.js";

export default function NumberBadge({ number }) {
  return (
    <View style={styles.badge}>
      <AppText variant="label" style={styles.number}>
        {number}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 32,
    minHeight: 32,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
  number: { color: colors.onColor },
});
