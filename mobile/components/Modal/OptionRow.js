import { StyleSheet } from "react-native";
import { colors, space, tones, touch } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Stack from "../ui/Stack.js";
import Touchable from "../ui/Touchable.js";

export default function OptionRow({
  option: { label, description, icon, tone },
  isChosen,
  onPress,
}) {
  return (
    <Touchable
      role="menuitem"
      aria-label={label}
      accessibilityHint={description}
      aria-selected={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={24} tone={tone ?? "primary"} />}
      <Stack gap="xs" grow>
        <AppText>{label}</AppText>
        {Boolean(description) && (
          <AppText variant="caption" tone={tone}>
            {description}
          </AppText>
        )}
      </Stack>
      {isChosen && !icon && <Icon name="checkmark" tone="primary" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: touch.answer,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  chosen: { backgroundColor: tones.primary.tint },
});
