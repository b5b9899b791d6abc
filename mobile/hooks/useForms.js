import { keepPreviousData } from "@tanstack/react-query";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { listDrafts, listSentForms } from "../database/formReads.js";
import { listPublishedTemplates } from "../database/templates.js";
import { deleteForm, startDraft } from "../sync/queueForms.js";
import { useConfirm } from "./useConfirm.js";
import { useLocalQuery } from "./useQueries.js";
import { useTask } from "./useTask.js";

export const usePublishedTemplates = () => useLocalQuery(["templates"], listPublishedTemplates);

export const useDrafts = () => useLocalQuery(["drafts"], listDrafts);

export const useSentForms = (limit) =>
  useLocalQuery(["sentForms", limit], (db) => listSentForms(db, limit), {
    placeholderData: keepPreviousData,
  });

export function useStartDraft(onStarted) {
  const workspace = useWorkspace();
  return useTask("Could not start the form", async (choice) =>
    onStarted(await startDraft(workspace, choice)),
  );
}

export function useDeleteDraft() {
  const workspace = useWorkspace();
  const confirm = useConfirm();
  return useTask("Could not delete the draft", async (form) => {
    const isSure = await confirm({
      title: "Delete this draft?",
      message: `${form.templateName} will be deleted with its answers and photos.`,
      action: "Delete",
    });
    if (isSure) await deleteForm(workspace, form);
  });
}
