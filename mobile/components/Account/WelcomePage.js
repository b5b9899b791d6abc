import { Image } from "expo-image";
import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import icon from "../../assets/icon.png";
import { space } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import Screen from "../ui/Screen.js";

/** The frame of the screens that come before the app itself. */
export default function WelcomePage({ title, text, children }) {
  return (
    <Screen header={<SafeAreaView edges={["top"]} />} contentStyle={styles.content}>
      <Image source={icon} style={styles.logo} />
      <AppText variant="display" role="heading" style={styles.centred}>
        {title}
      </AppText>
      {Boolean(text) && (
        <AppText tone="neutral" style={[styles.centred, styles.text]}>
          {text}
        </AppText>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: "center", paddingHorizontal: space.xl },
  logo: { width: 72, height: 72, borderRadius: 16, alignSelf: "center" },
  centred: { textAlign: "center" },
  text: { marginBottom: space.sm },
});
