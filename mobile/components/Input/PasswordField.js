import { useState } from "react";
import IconButton from "../ui/IconButton.js";
import TextField from "./TextField.js";

export default function PasswordField(props) {
  const [isShown, setIsShown] = useState(false);
  const eye = (
    <IconButton
      icon={isShown ? "eye-off-outline" : "eye-outline"}
      label={isShown ? "Hide password" : "Show password"}
      tone="neutral"
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      after={eye}
      {...props}
    />
  );
}
