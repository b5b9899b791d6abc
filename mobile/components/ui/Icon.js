import Ionicons from "@expo/vector-icons/Ionicons";
import { tones } from "../../styles/theme.js";

/** An icon always stands beside words or in a labelled button, so screen readers skip it. */
export default function Icon({ name, size = 22, tone = "neutral", color = tones[tone].color }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
