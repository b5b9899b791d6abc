import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { colors, inputSurface, space, tones, type } from "../../styles/theme.js";
import Field from "./Field.js";

/** `before` and `after` sit inside the box. Other props go to the TextInput. */
export default function TextField({
  label,
  hint,
  required,
  error,
  value,
  onChange,
  inputRef,
  before,
  after,
  onBlur,
  ...props
}) {
  const [hasFocus, setHasFocus] = useState(false);
  function blur() {
    setHasFocus(false);
    onBlur?.();
  }

  return (
    <Field label={label} hint={hint} required={required} error={error}>
      <View style={[inputSurface, hasFocus && styles.focused, Boolean(error) && styles.wrong]}>
        {before}
        <TextInput
          ref={inputRef}
          aria-label={label}
          value={String(value ?? "")}
          onChangeText={onChange}
          onFocus={() => setHasFocus(true)}
          onBlur={blur}
          placeholderTextColor={colors.muted}
          style={[styles.input, props.multiline && styles.multiline]}
          {...props}
        />
        {after}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { ...type.body, flex: 1, minWidth: 0, alignSelf: "stretch", padding: space.md },
  multiline: { minHeight: 96, maxHeight: 220, textAlignVertical: "top" },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  wrong: { borderColor: tones.fail.color, boxShadow: `0 0 0 1px ${tones.fail.color}` },
});
