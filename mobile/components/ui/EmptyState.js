import { StyleSheet } from "react-native";
import { space } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Stack from "./Stack.js";

export default function EmptyState({ icon, title, text, children }) {
  return (
    <Stack gap="sm" style={styles.empty}>
      <Icon name={icon} size={44} />
      <AppText variant="heading" style={styles.words}>
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText tone="neutral" style={styles.words}>
          {text}
        </AppText>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: "center", paddingVertical: space.xl, paddingHorizontal: space.lg },
  words: { textAlign: "center" },
});
