import { LIMITS } from "@handrail/core/limits.js";
import { countCharacters, formatCount, lengthProblem } from "@handrail/core/text.js";
import { StyleSheet } from "react-native";
import AppText from "../ui/AppText.js";
import Stack from "../ui/Stack.js";
import TextField from "./TextField.js";

/** Long text with a counter. Text past the limit is pointed out, and never cut. */
export default function NoteField({ value = "", error, ...props }) {
  const tooLong = lengthProblem(value, LIMITS.noteCharacters);
  return (
    <Stack gap="xs">
      <TextField multiline value={value} error={tooLong ?? error} {...props} />
      {!tooLong && (
        <AppText variant="caption" style={styles.counter}>
          {formatCount(countCharacters(value))} / {formatCount(LIMITS.noteCharacters)}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  counter: { textAlign: "right" },
});
