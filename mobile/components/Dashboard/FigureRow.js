import { StyleSheet } from "react-native";
import { cardSurface, space } from "../../styles/theme.js";
import Inline from "../ui/Inline.js";

export default function FigureRow({ children }) {
  return (
    <Inline gap="xs" wrap style={styles.row}>
      {children}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: { ...cardSurface, alignItems: "flex-start", padding: space.sm },
});
