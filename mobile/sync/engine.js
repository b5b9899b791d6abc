import { SECOND } from "@handrail/core/dates.js";
import { ApiError } from "../api/errors.js";
import { pullChanges } from "./pullChanges.js";
import { backUpDrafts } from "./queueForms.js";
import { createSender } from "./sender.js";

const POLL_SECONDS = 25;
// However busy the organisation, a phone asks, and so refreshes its screens, once a second at most.
const LEAST_POLL_INTERVAL = SECOND;
const WAITS_AFTER_FAILED_POLL = [2 * SECOND, 5 * SECOND, 10 * SECOND];
const LONGEST_WAIT_AFTER_FAILED_POLL = 15 * SECOND;

function statusAfter(error) {
  if (!(error instanceof ApiError)) return { storageProblem: error.message };
  if (error.code === "deactivated") return { isReachable: true, isDeactivated: true };
  return { isReachable: error.status > 0 && error.status < 500 };
}

/** Keeps one account in step with the server. */
export function createEngine(workspace) {
  const { db, clock, emit } = workspace;
  const { sendDue, sendNow } = createSender(workspace);
  const pause = (milliseconds) => new Promise((resolve) => clock.after(milliseconds, resolve));
  let following = null;

  /** Gives whether the pull got through. */
  async function pull(options = {}) {
    try {
      await pullChanges(workspace, options);
      emit("status", {
        isReachable: true,
        isDeactivated: false,
        storageProblem: null,
        lastSyncAt: clock.now(),
      });
      return true;
    } catch (error) {
      if (!options.signal?.aborted) emit("status", statusAfter(error));
      return false;
    }
  }

  async function follow(signal) {
    let failures = 0;
    // A poll does not wait until one has got through, so that the server's return shows at once.
    let wait = 0;
    while (!signal.aborted && workspace.isSignedIn()) {
      const interval = wait > 0 && pause(LEAST_POLL_INTERVAL);
      if (await pull({ wait, signal })) {
        if (failures > 0) {
          emit("serverChanged");
          sendNow();
        } else {
          sendDue();
        }
        failures = 0;
        wait = POLL_SECONDS;
        await interval;
      } else {
        await pause(WAITS_AFTER_FAILED_POLL[failures] ?? LONGEST_WAIT_AFTER_FAILED_POLL);
        failures += 1;
        wait = 0;
      }
    }
  }

  const queueBackups = () =>
    db
      .write((tx) => backUpDrafts(tx, workspace))
      .catch((error) => emit("status", statusAfter(error)));

  function stopFollowing() {
    following?.abort();
  }

  return {
    pull,
    sendDue,
    stopFollowing,

    /** For launch, foreground, reconnect, sign-in and "Send now": cuts every wait short. */
    resume() {
      stopFollowing();
      following = new AbortController();
      follow(following.signal);
      return sendNow();
    },

    /** For when the app leaves the foreground. */
    async suspend() {
      stopFollowing();
      await queueBackups();
      await sendDue();
    },

    /** One full exchange, for the background task. */
    async syncOnce() {
      await queueBackups();
      await sendNow();
      if (await pull()) await sendDue();
    },
  };
}
