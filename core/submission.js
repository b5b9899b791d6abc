import { readAnswer } from "./answers.js";
import { LIMITS } from "./limits.js";
import { photosOf } from "./photos.js";
import { isBlank, lengthProblem } from "./text.js";

export const answerField = (question) => `answers.${question.id}`;
export const noteField = (question) => `answers.${question.id}.note`;

export function isAnswered(question, answer, photos) {
  if (!answer) return false;
  if (question.type === "photo") return photosOf(photos, answer.id).length > 0;
  return !isBlank(answer.value);
}

export const futureProblem = (instant, now) =>
  instant && instant > now ? "This cannot be in the future." : null;

function detailProblems(form, template, now) {
  const isIncident = template.kind === "incident";
  const missingTime = isIncident && !form.occurredAt ? "Say when it happened." : null;
  return {
    occurredAt: missingTime ?? (now && futureProblem(form.occurredAt, now)),
    severity: isIncident && !form.severity ? "Choose a severity." : null,
    notes: lengthProblem(form.notes, LIMITS.noteCharacters),
    locationText: lengthProblem(form.locationText, LIMITS.noteCharacters),
  };
}

function strayProblems(form, template) {
  const questionIds = new Set(template.questions.map((question) => question.id));
  const hasQuestion = (answer) => questionIds.has(answer.questionId);
  const hasParent = ({ parentId }) =>
    parentId === form.id || form.answers.some((answer) => answer.id === parentId);
  return {
    answers: form.answers.every(hasQuestion) ? null : "An answer is not from this template.",
    photos: form.photos.every(hasParent) ? null : "A photo belongs to nothing in this form.",
  };
}

/**
 * Checks a form for submission. Gives its `problems` by field, and its `answers` as they are
 * stored. The phone passes `now`. The server does not, so a wrong clock never strands a report.
 */
export function checkSubmission(form, template, { now } = {}) {
  const entered = new Map(form.answers.map((answer) => [answer.questionId, answer]));
  const found = Object.entries({
    ...detailProblems(form, template, now),
    ...strayProblems(form, template),
  });
  const problems = Object.fromEntries(found.filter(([, message]) => message));
  const answers = [];

  for (const question of template.questions) {
    const answer = entered.get(question.id);
    if (question.required && !isAnswered(question, answer, form.photos)) {
      problems[answerField(question)] =
        question.type === "photo" ? "Add a photo." : "Answer this question.";
    }
    if (!answer) continue;

    const { value, problem } = readAnswer(question, answer.value);
    const noteProblem = lengthProblem(answer.note, LIMITS.noteCharacters);
    if (problem) problems[answerField(question)] = problem;
    if (noteProblem) problems[noteField(question)] = noteProblem;
    answers.push({ ...answer, value });
  }

  return { problems, answers, isValid: Object.keys(problems).length === 0 };
}
