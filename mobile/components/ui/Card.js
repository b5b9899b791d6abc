import { StyleSheet, View } from "react-native";
import { cardSurface, space } from "../../styles/theme.js";

export default function Card({ style, ...props }) {
  return <View style={[styles.card, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...cardSurface, padding: space.lg, gap: space.md },
});
