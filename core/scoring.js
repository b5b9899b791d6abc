import { isNotApplicable } from "./answers.js";
import { percentage } from "./numbers.js";

export const CRITICAL_WEIGHT = 10;

export const isFailing = (question, value) =>
  question.failAnswer !== null && value === question.failAnswer;

export const isCritical = (template, question) =>
  template.scored && question.weight === CRITICAL_WEIGHT;

/** Scores answers against their template. With nothing possible, score and passed are null. */
export function scoreForm(template, answers) {
  const values = new Map(answers.map((answer) => [answer.questionId, answer.value]));
  const failedQuestions = [];
  let earned = 0;
  let possible = 0;

  for (const question of template.questions) {
    const value = values.get(question.id);
    if (!value?.trim() || isNotApplicable(question, value)) continue;
    possible += question.weight;
    if (isFailing(question, value)) failedQuestions.push(question);
    else earned += question.weight;
  }

  const score = template.scored ? percentage(earned, possible) : null;
  const criticalFail = failedQuestions.some((question) => isCritical(template, question));
  const passed = score === null ? null : score >= template.passMark && !criticalFail;
  return { score, passed, criticalFail, failedQuestions };
}

export function resultLabel({ passed }) {
  if (passed === null) return "Not scored";
  return passed ? "Pass" : "Fail";
}

export const formatPercent = (value) => `${value.toFixed(1)}%`;
