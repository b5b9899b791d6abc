import { z } from "zod";
import { isNotApplicable, readAnswer } from "./answers.js";
import {
  hasDuplicates,
  id,
  listOf,
  oneOf,
  optionalText,
  regulationRefs,
  requiredText,
  wholeNumber,
} from "./fields.js";
import { KINDS } from "./forms.js";
import { LIMITS } from "./limits.js";
import { CRITICAL_WEIGHT } from "./scoring.js";
import { comparable } from "./text.js";

export const QUESTION_TYPES = {
  yesno: "Yes / No / N/A",
  choice: "Choice",
  text: "Text",
  number: "Number",
  date: "Date",
  photo: "Photo",
};

export const canFail = (question) => question.type === "yesno" || question.type === "choice";

function optionsProblem({ type, options }) {
  if (type !== "choice") return null;
  if (options.length < 2) return "A choice needs at least two options.";
  return hasDuplicates(options.map(comparable)) ? "Two options are the same." : null;
}

function failAnswerProblem(question) {
  if (question.failAnswer === "") return null;
  if (!canFail(question)) return "Only yes/no and choice questions have a failing answer.";
  const { value } = readAnswer(question, question.failAnswer);
  if (!value) return "The failing answer must be one of this question's answers.";
  return isNotApplicable(question, value) ? "N/A cannot be the failing answer." : null;
}

/** A question that cannot be failed weighs nothing, so that typing a name earns no points. */
function settleQuestion(question, context) {
  const problems = { options: optionsProblem(question), failAnswer: failAnswerProblem(question) };
  for (const [field, message] of Object.entries(problems)) {
    if (message) context.addIssue({ code: "custom", path: [field], message });
  }
  const failAnswer = readAnswer(question, question.failAnswer).value || null;
  return {
    ...question,
    options: question.type === "choice" ? question.options : [],
    failAnswer,
    weight: failAnswer ? question.weight : 0,
  };
}

export const questionSchema = z
  .object({
    id: id.optional(),
    text: requiredText("Enter the question.", LIMITS.questionCharacters),
    type: oneOf(QUESTION_TYPES),
    options: listOf(requiredText("Enter the option, or remove it."), {
      limit: LIMITS.optionsPerQuestion,
      noun: "options",
    }),
    required: z.boolean().default(false),
    weight: wholeNumber({ min: 0, max: CRITICAL_WEIGHT }).default(0),
    failAnswer: optionalText(LIMITS.nameCharacters),
  })
  .transform(settleQuestion);

export const templateSchema = z.object({
  name: requiredText("Enter the template's name."),
  kind: oneOf(KINDS),
  scored: z.boolean().default(false),
  passMark: wholeNumber({ min: 0, max: 100 }).default(80),
  regulationRefs,
  questions: listOf(questionSchema, {
    limit: LIMITS.questionsPerTemplate,
    noun: "questions",
  }).refine(
    (questions) => !hasDuplicates(questions.map((question) => question?.id).filter(Boolean)),
    "Two questions have the same id.",
  ),
});

/** Why a saved template cannot be published yet, or null. */
export function publishProblem({ scored, questions }) {
  if (questions.length === 0) return "Add at least one question.";

  const photosNeeded = questions.filter(
    ({ type, required }) => type === "photo" && required,
  ).length;
  if (photosNeeded > LIMITS.photosPerForm) {
    return `Nobody could submit this: it requires ${photosNeeded} photos, and a form holds ${LIMITS.photosPerForm}.`;
  }
  if (scored && questions.every((question) => question.weight === 0)) {
    return "Nothing can be scored. Give a question a failing answer and a weight, or turn scoring off.";
  }
  return null;
}
