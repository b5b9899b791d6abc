import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useLeaveGuard } from "./useConfirm.js";
import { useInputForm } from "./useInputForm.js";

/** useInputForm for a whole screen. It goes back once saved, and asks before Back loses anything. */
export function useScreenForm({ onSubmit, ...options }) {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  const form = useInputForm({
    ...options,
    async onSubmit(values, choice) {
      await onSubmit(values, choice);
      setIsSaved(true);
    },
  });

  useLeaveGuard(form.isDirty && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return form;
}
