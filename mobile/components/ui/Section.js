import { StyleSheet } from "react-native";
import { space } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Button from "./Button.js";
import Inline from "./Inline.js";
import Stack from "./Stack.js";

/** `link` is `{ label, onPress }`, shown opposite the title. */
export default function Section({ title, link, children }) {
  return (
    <Stack gap="sm">
      <Inline style={link ? styles.linkedHead : styles.head}>
        <AppText variant="heading" role="heading" style={styles.title}>
          {title}
        </AppText>
        {link && <Button kind="plain" {...link} />}
      </Inline>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  head: { marginTop: space.sm },
  // The link's touch area is taller than the title, and takes the place of the margins.
  linkedHead: { marginBottom: -space.sm },
  title: { flex: 1 },
});
