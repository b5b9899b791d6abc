import { readDate } from "./dates.js";
import { LIMITS } from "./limits.js";
import { readNumber } from "./numbers.js";
import { cleanText, comparable, lengthProblem } from "./text.js";

export const YES_NO = { yes: "Yes", no: "No", na: "N/A" };

const NOT_APPLICABLE = /^(n[/-]a|not applicable)$/i;

export function isNotApplicable(question, value) {
  if (question.type === "yesno") return value === "na";
  return question.type === "choice" && NOT_APPLICABLE.test(value);
}

function readYesNo(text) {
  const value = NOT_APPLICABLE.test(text) ? "na" : text.toLowerCase();
  return Object.hasOwn(YES_NO, value) ? { value } : { problem: "Answer yes, no or N/A." };
}

function readChoice(text, options) {
  const value = options.find((option) => comparable(option) === comparable(text));
  return value ? { value } : { problem: "Choose one of the options." };
}

/** Reads what was entered for a question. Gives `{ value }` as it is stored, or `{ problem }`. */
export function readAnswer(question, entered) {
  const text = cleanText(entered).trim();
  if (text === "") return { value: "" };

  const problem = lengthProblem(text, LIMITS.noteCharacters);
  if (problem) return { problem };

  switch (question.type) {
    case "yesno":
      return readYesNo(text);
    case "choice":
      return readChoice(text, question.options);
    case "number":
      return readNumber(text);
    case "date":
      return readDate(text);
    default:
      return { value: text };
  }
}
