import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { recoverOpenDraft } from "../sync/camera.js";
import { useOpenNotice } from "./useNotices.js";

/** Takes the user back to a draft that the app was killed in, and to any notice that they tap. */
export function useLaunch() {
  const { camera, push, alert } = useServices();
  const workspace = useWorkspace();
  const navigation = useNavigation();
  const openNotice = useEffectEvent(useOpenNotice());

  useEffect(() => {
    // The notice comes second, so that the record that the user asked for ends up in front.
    const listening = recoverOpenDraft(workspace, camera)
      .then((id) => id && navigation.navigate("FormEditor", { id }))
      .catch((error) => alert("Could not reopen your draft", error.message))
      .then(() => push.onMessage((notice) => openNotice(notice)));

    return () => {
      listening.then((stopListening) => stopListening());
    };
  }, [workspace, camera, push, alert, navigation]);
}
