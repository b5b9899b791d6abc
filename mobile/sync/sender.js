import { SECOND } from "@handrail/core/dates.js";
import { cutWaitsShort, findNextTryAt, LONGEST_WAIT } from "../database/retries.js";
import { oneAtATime } from "../utils/oneAtATime.js";
import { sendNextItem } from "./sendOutbox.js";
import { removeDiscardedFiles } from "./tidyFiles.js";
import { uploadNextPhoto } from "./uploadPhotos.js";

/** Decides when the outbox and the photos are sent. They run side by side, each one at a time. */
export function createSender(workspace) {
  const { db, clock, emit } = workspace;
  let wasUnreachable = false;
  let cancelRetry = () => {};

  async function drain(sendNext) {
    while (workspace.isSignedIn()) {
      const outcome = await sendNext(workspace);
      if (!outcome) return;
      const { failure } = outcome;
      emit("changed");

      if (failure?.kind === "unreachable") {
        wasUnreachable = true;
        emit("status", { isReachable: false });
      }
      if (failure?.endsRound) return;
      if (!failure && wasUnreachable) {
        wasUnreachable = false;
        emit("status", { isReachable: true });
        await db.write(cutWaitsShort);
      }
    }
  }

  async function planRetry() {
    const nextTryAt = await db.read(findNextTryAt);
    cancelRetry();
    if (!nextTryAt || !workspace.isSignedIn()) return;
    const wait = Date.parse(nextTryAt) - Date.parse(clock.now());
    cancelRetry = clock.after(Math.min(Math.max(wait, SECOND), LONGEST_WAIT), sendDue);
  }

  const sendItems = oneAtATime(() => drain(sendNextItem));
  const sendPhotos = oneAtATime(() => drain(uploadNextPhoto));

  /** Sends whatever is not waiting out a backoff. It never rejects, so nobody has to await it. */
  async function sendDue() {
    try {
      await sendItems();
      await planRetry();
      await sendPhotos();
      await planRetry();
      await removeDiscardedFiles(workspace);
    } catch (error) {
      emit("status", { storageProblem: error.message });
    }
  }

  async function sendNow() {
    await db
      .write(cutWaitsShort)
      .catch((error) => emit("status", { storageProblem: error.message }));
    await sendDue();
  }

  return { sendDue, sendNow };
}
