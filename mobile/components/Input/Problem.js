import { StyleSheet } from "react-native";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Inline from "../ui/Inline.js";

export default function Problem({ message }) {
  if (!message) return null;
  return (
    <Inline gap="xs">
      <Icon name="alert-circle" size={18} tone="fail" />
      <AppText role="alert" aria-live="assertive" tone="fail" style={styles.message}>
        {message}
      </AppText>
    </Inline>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, fontSize: 15, fontWeight: "600" },
});
