import { CODE_DIGITS } from "@handrail/core/accounts.js";
import { useRef } from "react";
import { StyleSheet } from "react-native";
import OtpInput from "react-native-otp-textinput";
import { colors, radius, space, touch } from "../../styles/theme.js";
import Field from "./Field.js";

export default function CodeField({ onChange, error }) {
  const cells = useRef(null);
  const typed = useRef("");

  function change(code) {
    typed.current = code.slice(0, CODE_DIGITS);
    onChange(typed.current);
  }

  // The library leaves a pasted or autofilled code in the one cell that it landed in.
  function spreadOverCells(cellText) {
    if (cellText.length <= 1) return;
    cells.current.setValue(
      cellText.length >= CODE_DIGITS ? cellText.slice(-CODE_DIGITS) : typed.current,
    );
  }

  return (
    <Field label="Code" error={error}>
      <OtpInput
        ref={cells}
        autoFocus
        aria-label="Digit of the code"
        autoComplete="one-time-code"
        keyboardType="number-pad"
        inputCount={CODE_DIGITS}
        maxLength={CODE_DIGITS + 1}
        handleTextChange={change}
        handleCellTextChange={spreadOverCells}
        tintColor={colors.primary}
        offTintColor={colors.border}
        containerStyle={styles.cells}
        textInputStyle={styles.cell}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  cells: { gap: space.xs },
  cell: {
    flex: 1,
    minWidth: 0,
    height: "auto",
    minHeight: touch.answer,
    margin: 0,
    borderWidth: 1,
    borderBottomWidth: 3,
    borderRadius: radius.control,
    backgroundColor: colors.card,
    color: colors.text,
  },
});
