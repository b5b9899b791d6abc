import { StyleSheet } from "react-native";
import { colors, radius, space, tones, touch } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Stack from "../ui/Stack.js";
import Touchable from "../ui/Touchable.js";

const MARKS = {
  radio: { on: "radio-button-on", off: "radio-button-off" },
  checkbox: { on: "checkbox", off: "square-outline" },
};

/** One large row to choose, big enough for a gloved thumb. */
export default function Choice({
  label,
  description,
  tone = "primary",
  icon,
  role = "radio",
  isChosen,
  isWrong,
  disabled,
  onPress,
}) {
  const chosen = { borderColor: tones[tone].color, backgroundColor: tones[tone].tint };
  return (
    <Touchable
      role={role}
      aria-label={label}
      accessibilityHint={description}
      aria-checked={isChosen}
      disabled={disabled}
      onPress={onPress}
      style={[styles.choice, isWrong && styles.wrong, isChosen && chosen]}
    >
      <Icon
        name={isChosen ? (icon ?? MARKS[role].on) : MARKS[role].off}
        size={26}
        tone={isChosen ? tone : "neutral"}
      />
      <Stack gap="xs" grow>
        <AppText variant="heading" tone={isChosen ? tone : undefined} style={styles.label}>
          {label}
        </AppText>
        {Boolean(description) && <AppText variant="caption">{description}</AppText>}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  choice: {
    minHeight: touch.answer,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: radius.control,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: tones.fail.color },
  label: { fontWeight: "600" },
});
