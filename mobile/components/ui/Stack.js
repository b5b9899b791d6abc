import { View } from "react-native";
import { space } from "../../styles/theme.js";

/** Children one above the other. With `grow`, it takes the rest of the row that it is in. */
export default function Stack({ gap = "md", grow = false, style, ...props }) {
  return <View style={[{ gap: space[gap] }, grow && { flex: 1 }, style]} {...props} />;
}
