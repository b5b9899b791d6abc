import { StyleSheet, View } from "react-native";
import { radius, space, tones, touch } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Inline from "./Inline.js";
import Touchable from "./Touchable.js";

/** A tinted message. Either the whole of it is pressed, or its children hold the buttons. */
export default function Banner({ tone, icon, title, text, onPress, children }) {
  const Body = onPress ? Touchable : View;
  return (
    <Body
      onPress={onPress}
      aria-live="polite"
      style={[styles.banner, { backgroundColor: tones[tone].tint }]}
    >
      <Inline gap="md">
        <Icon name={icon} tone={tone} />
        <View style={styles.words}>
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
          {Boolean(text) && <AppText style={styles.text}>{text}</AppText>}
        </View>
        {onPress && <Icon name="chevron-forward" size={18} tone={tone} />}
      </Inline>
      {children}
    </Body>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: touch.least,
    justifyContent: "center",
    gap: space.md,
    padding: space.md,
    borderRadius: radius.card,
  },
  words: { flex: 1, gap: 2 },
  text: { fontSize: 15 },
});
