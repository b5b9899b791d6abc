import { photosOf } from "@handrail/core/photos.js";
import { isCritical, isFailing } from "@handrail/core/scoring.js";
import { formatAnswer } from "./format.js";

/** Each question with what was answered, as Form detail and the PDF show it. */
export function answerRowsOf(form, template) {
  const answers = new Map(form.answers.map((answer) => [answer.questionId, answer]));
  return template.questions.map((question) => {
    const answer = answers.get(question.id);
    const photos = answer ? photosOf(form.photos, answer.id) : [];
    return {
      question,
      photos,
      text: formatAnswer(question, answer, photos),
      note: answer?.note.trim() ?? "",
      isFailed: Boolean(answer) && isFailing(question, answer.value),
      isCritical: isCritical(template, question),
    };
  });
}
