import { StyleSheet, View } from "react-native";
import { colors, radius, space, tones, touch } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Touchable from "../ui/Touchable.js";
import Field from "./Field.js";

/** Two or three short options in one row. */
export default function Segments({ label, error, options, value, onChange }) {
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              onPress={() => onChange(option.value)}
              style={[styles.segment, isChosen && styles.chosen]}
            >
              <AppText variant="label" tone={isChosen ? "primary" : "neutral"} style={styles.label}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: "row",
    borderRadius: radius.control,
    backgroundColor: tones.neutral.tint,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: touch.least,
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderWidth: 1.5,
    borderColor: "transparent",
    borderRadius: radius.control,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.card },
  label: { fontSize: 15, textAlign: "center" },
});
