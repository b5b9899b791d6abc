import { isReport } from "@handrail/core/forms.js";
import { isFailing } from "@handrail/core/scoring.js";
import { answerField, isAnswered, noteField } from "@handrail/core/submission.js";

const DETAILS = { question: null };

/** One step for each question, and one for the form's own fields: first in a report, else last. */
export function stepsOf(template) {
  const questions = template.questions.map((question) => ({ question }));
  return isReport(template) ? [DETAILS, ...questions] : [...questions, DETAILS];
}

export const detailsTitleOf = (template) =>
  isReport(template) ? "The first facts" : "Location and notes";

export function hasProblem({ question }, problems) {
  if (question) return answerField(question) in problems || noteField(question) in problems;
  return Object.keys(problems).some((field) => !field.startsWith("answers."));
}

/** Maps each question's id to "open", "failed" or "answered". */
export function questionStates(form, template) {
  const answers = new Map(form.answers.map((answer) => [answer.questionId, answer]));
  function stateOf(question) {
    const answer = answers.get(question.id);
    if (!isAnswered(question, answer, form.photos)) return "open";
    return isFailing(question, answer.value) ? "failed" : "answered";
  }
  return new Map(template.questions.map((question) => [question.id, stateOf(question)]));
}
