import { StyleSheet, View } from "react-native";
import { space } from "../../styles/theme.js";
import Icon from "../ui/Icon.js";
import IconButton from "../ui/IconButton.js";
import TextField from "./TextField.js";

export default function SearchField({ label, value, onChange }) {
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      value={value}
      onChange={onChange}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      before={
        <View style={styles.icon}>
          <Icon name="search" size={20} />
        </View>
      }
      after={
        value !== "" && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="neutral"
            onPress={() => onChange("")}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  icon: { paddingLeft: space.md },
});
