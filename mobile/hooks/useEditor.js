import { isFailing } from "@handrail/core/scoring.js";
import { checkSubmission } from "@handrail/core/submission.js";
import { useQuery } from "@tanstack/react-query";
import { useEffect, useId, useMemo, useRef, useState, useSyncExternalStore } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useWorkspace } from "../context/WorkspaceContext.js";
import { openDraft } from "../sync/draft.js";
import { hasProblem, stepsOf } from "../utils/editorSteps.js";
import { useTask } from "./useTask.js";

// Long enough to see the answer land, and for a double tap to hit the same question twice.
const MOVE_ON_AFTER_MS = 180;

/** Opens a draft for as long as its screen is there. Its data is null if it cannot be edited. */
export function useOpenedDraft(id) {
  const workspace = useWorkspace();
  const query = useQuery({
    queryKey: ["draft", id, useId()],
    queryFn: () => openDraft(workspace, id),
    staleTime: Infinity,
    gcTime: 0,
    structuralSharing: false,
  });

  const draft = query.data;
  useEffect(() => {
    return () => {
      draft?.close().catch((error) => workspace.emit("status", { storageProblem: error.message }));
    };
  }, [draft, workspace]);
  return query;
}

/** One part of a draft. The component is drawn again only when that part changes. */
export const useDraftValue = (draft, select) =>
  useSyncExternalStore(draft.subscribe, () => select(draft.current()));

/** Moving through a draft, and submitting it. */
export function useEditor(draft, { onSubmitted }) {
  const { clock, haptics } = useServices();
  const steps = useMemo(() => stepsOf(draft.template), [draft]);
  const position = useDraftValue(draft, ({ form }) => form.step);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  const cancelMoveOn = useRef(null);

  const findProblems = () =>
    checkSubmission(draft.current().form, draft.template, { now: clock.now() }).problems;
  const shownProblems = () => (hasTriedSubmit ? findProblems() : {});
  const firstGap = (problems) => steps.findIndex((step) => hasProblem(step, problems));

  function goTo(index) {
    cancelMoveOn.current?.();
    draft.goTo(Math.min(index, steps.length - 1));
  }

  /** After a refused Submit, moving on goes from gap to gap. */
  function moveOn() {
    const gap = firstGap(shownProblems());
    goTo(gap >= 0 ? gap : position + 1);
  }

  /** A passing answer moves on by itself. A failing one stays, to invite a note. */
  function choose(question, value) {
    cancelMoveOn.current?.();
    draft.setAnswer(question.id, { value });
    if (isFailing(question, value)) {
      haptics.warning();
      return;
    }
    haptics.tap();
    cancelMoveOn.current = clock.after(MOVE_ON_AFTER_MS, moveOn);
  }

  const submit = useTask("Could not submit the form", async () => {
    cancelMoveOn.current?.();
    const problems = await draft.submit();
    if (!problems) {
      haptics.success();
      onSubmitted();
      return;
    }
    haptics.warning();
    setHasTriedSubmit(true);
    goTo(firstGap(problems));
  });

  return {
    steps,
    position,
    goTo,
    moveOn,
    choose,
    submit,
    shownProblems,
    isComplete: () => Object.keys(findProblems()).length === 0,
  };
}
