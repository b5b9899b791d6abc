import TextField from "./TextField.js";

export default function EmailField(props) {
  return (
    <TextField
      label="E-mail address"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
