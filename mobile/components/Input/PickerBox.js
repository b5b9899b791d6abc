import { StyleSheet } from "react-native";
import { inputSurface, space, tones } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Icon from "../ui/Icon.js";
import Touchable from "../ui/Touchable.js";

/** Looks like a text box, and opens a picker. */
export default function PickerBox({ label, text, placeholder, icon, isWrong, onPress }) {
  return (
    <Touchable
      aria-label={`${label}: ${text ?? placeholder}`}
      onPress={onPress}
      style={[styles.box, isWrong && styles.wrong]}
    >
      <AppText tone={text ? undefined : "neutral"} style={styles.text}>
        {text ?? placeholder}
      </AppText>
      <Icon name={icon} size={20} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { ...inputSurface, gap: space.sm, padding: space.md },
  wrong: { borderColor: tones.fail.color },
  text: { flex: 1 },
});
