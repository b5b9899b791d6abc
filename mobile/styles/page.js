import { StyleSheet } from "react-native";
import { colors, space } from "./theme.js";

export const pageStyles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.md, padding: space.lg },
});
