import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";
import { pageStyles } from "../../styles/page.js";
import { colors, space } from "../../styles/theme.js";
import AppText from "../ui/AppText.js";
import IconButton from "../ui/IconButton.js";

/** A native modal is a window of its own: it has its own gestures, insets and sheets, and no tab bar. */
export default function FullScreenModal({ title, action, onClose, children }) {
  return (
    <Modal
      animationType="slide"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={pageStyles.page}>
        <SafeAreaProvider>
          <BottomSheetModalProvider>
            <SafeAreaView edges={["top"]} style={styles.bar}>
              <IconButton icon="close" label="Close" onPress={onClose} />
              <AppText variant="heading" role="heading" style={styles.title}>
                {title}
              </AppText>
              {action}
            </SafeAreaView>
            <BottomTabBarHeightContext value={0}>{children}</BottomTabBarHeightContext>
          </BottomSheetModalProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    padding: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.card,
  },
  title: { flex: 1 },
});
