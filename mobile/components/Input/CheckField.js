import Choice from "./Choice.js";

export default function CheckField({ label, hint, value, onChange, disabled }) {
  return (
    <Choice
      role="checkbox"
      label={label}
      description={hint}
      isChosen={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    />
  );
}
