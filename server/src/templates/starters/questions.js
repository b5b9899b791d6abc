import { CRITICAL_WEIGHT } from "@handrail/core/scoring.js";

/** Every starter check is worded so that "yes" is the safe answer. */
export const check = (weight, text) => ({
  text,
  type: "yesno",
  required: true,
  weight,
  failAnswer: "no",
});

export const critical = (text) => check(CRITICAL_WEIGHT, text);
