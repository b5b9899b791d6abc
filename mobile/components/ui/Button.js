import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius, space, tones, touch } from "../../styles/theme.js";
import AppText from "./AppText.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

/** `kind` is "solid" for a screen's main action, "outline" for others, and "plain" for a link. */
export default function Button({
  label,
  icon,
  kind = "solid",
  tone = "primary",
  isBusy = false,
  disabled = false,
  grow = false,
  ...props
}) {
  const { color } = tones[tone];
  const ink = kind === "solid" ? colors.onColor : color;
  const surfaces = {
    solid: { backgroundColor: color, borderColor: color },
    outline: { backgroundColor: colors.card, borderColor: color },
    plain: styles.plain,
  };

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, surfaces[kind], grow && styles.grow]}
      {...props}
    >
      {isBusy ? (
        <ActivityIndicator color={ink} />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <AppText variant="label" style={[styles.label, { color: ink }]}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: touch.least,
    minWidth: touch.least,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1.5,
    borderRadius: radius.control,
  },
  plain: { borderWidth: 0, paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1, textAlign: "center" },
});
