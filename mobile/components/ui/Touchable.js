import { Pressable, StyleSheet } from "react-native";

export default function Touchable({ style, disabled, role = "button", onPress, ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [style, (pressed || disabled) && styles.dimmed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.55 },
});
