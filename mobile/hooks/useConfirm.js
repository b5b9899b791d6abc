import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useServices } from "../context/ServicesContext.js";

export const DISCARD_CHANGES = {
  title: "Discard your changes?",
  message: "What you have entered here has not been saved.",
  action: "Discard",
};

/** Asks in a native alert, and gives whether the user chose to go ahead. */
export function useConfirm() {
  const { alert } = useServices();
  return ({ title, message, action }) =>
    new Promise((resolve) => {
      alert(title, message, [
        { text: "Cancel", style: "cancel", onPress: () => resolve(false) },
        { text: action, style: "destructive", onPress: () => resolve(true) },
      ]);
    });
}

/** Asks before Back loses unsaved work. */
export function useLeaveGuard(hasUnsavedWork) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    if (await confirm(DISCARD_CHANGES)) navigation.dispatch(data.action);
  });
}
