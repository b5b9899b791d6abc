import { ActivityIndicator, StyleSheet } from "react-native";
import { tones, touch } from "../../styles/theme.js";
import Icon from "./Icon.js";
import Touchable from "./Touchable.js";

export default function IconButton({
  icon,
  label,
  tone = "primary",
  isBusy = false,
  disabled = false,
  onPress,
}) {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator color={tones[tone].color} />
      ) : (
        <Icon name={icon} size={24} tone={tone} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: touch.least,
    height: touch.least,
    alignItems: "center",
    justifyContent: "center",
  },
});
