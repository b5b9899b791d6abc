import { countPhotosToCome } from "@handrail/core/photos.js";
import { countOf } from "@handrail/core/text.js";
import { toast } from "sonner-native";
import { acknowledgeForm, closeCase, decideOnForm } from "../api/forms.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { addFollowUp } from "../sync/queueWork.js";
import { useConfirm } from "./useConfirm.js";
import { useServerCall } from "./useQueries.js";
import { useTask } from "./useTask.js";

/** What a reviewer can do with a form. All of it needs a connection, but for a follow-up. */
export function useReview(form) {
  const workspace = useWorkspace();
  const callServer = useServerCall();
  const confirm = useConfirm();

  const newDecision = (decision) => ({
    id: workspace.newId(),
    revision: form.revision,
    decision,
    comment: "",
  });
  const decide = (decision) => callServer((api) => decideOnForm(api, form.id, decision));

  const signOff = useTask("Not signed off", async () => {
    const toCome = countPhotosToCome(form.photos);
    const question = {
      title: `${countOf(toCome, "photo")} still to come`,
      message: "You can sign off now. The history will say that you did not wait.",
      action: "Sign off anyway",
    };
    if (toCome > 0 && !(await confirm(question))) return;
    await decide({ ...newDecision("signed_off"), withoutPhotos: toCome > 0 });
    toast.success(`${form.authorName} will be told.`);
  });

  return {
    newDecision,
    decide,
    signOff,
    acknowledge: useTask("Not acknowledged", () =>
      callServer((api) => acknowledgeForm(api, form.id)),
    ),
    close: (closing) => callServer((api) => closeCase(api, form.id, closing)),
    addFollowUp: (entry) => addFollowUp(workspace, form, entry),
  };
}
