import { StyleSheet, View } from "react-native";
import { cardSurface, radius, space, tones, touch } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Stack from "./Stack.js";
import Touchable from "./Touchable.js";

/** A card in a list. `accessory` is a control of its own, in place of the chevron. */
export default function Row({
  icon,
  tone = "primary",
  title,
  subtitle,
  accessory,
  onPress,
  children,
}) {
  const Body = onPress ? Touchable : View;
  return (
    <View style={styles.row}>
      <Body onPress={onPress} style={styles.body}>
        {icon && (
          <View style={[styles.icon, { backgroundColor: tones[tone].tint }]}>
            <Icon name={icon} tone={tone} />
          </View>
        )}
        <Stack gap="xs" grow>
          <AppText variant="label">{title}</AppText>
          {Boolean(subtitle) && <AppText variant="caption">{subtitle}</AppText>}
          {children}
        </Stack>
        {onPress && !accessory && <Icon name="chevron-forward" size={18} />}
      </Body>
      {accessory}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...cardSurface, flexDirection: "row", alignItems: "center" },
  body: {
    flex: 1,
    minHeight: touch.answer,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
  },
  icon: {
    width: 40,
    height: 40,
    alignSelf: "flex-start",
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.control,
  },
});
