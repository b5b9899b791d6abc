import { Text } from "react-native";
import { tones, type } from "../../styles/theme.js";

export default function AppText({ variant = "body", tone, style, ...props }) {
  return <Text style={[type[variant], tone && { color: tones[tone].color }, style]} {...props} />;
}
