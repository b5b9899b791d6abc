import { addTime, MINUTE, SECOND } from "@handrail/core/dates.js";
import { ApiError } from "../api/errors.js";
import { LONGEST_WAIT } from "../database/retries.js";

const FIRST_WAITS = [5 * SECOND, 30 * SECOND, 2 * MINUTE];

function kindOf({ status }) {
  if (status === 0) return "unreachable";
  if (status === 401) return "signedOut";
  if (status === 409) return "conflict";
  return status >= 500 || status === 408 || status === 429 ? "later" : "refused";
}

/** What a failed send means. `nextTryAt` is null where trying again would not help. */
export function sortFailure(error, { attempts, now }) {
  if (!(error instanceof ApiError)) throw error;
  const kind = kindOf(error);
  const isFinal = kind === "conflict" || kind === "refused";
  return {
    kind,
    code: error.code,
    message: kind === "unreachable" ? "There is no connection to the server." : error.message,
    endsRound: kind === "unreachable" || kind === "signedOut",
    nextTryAt: isFinal ? null : addTime(now, FIRST_WAITS[attempts] ?? LONGEST_WAIT),
  };
}
