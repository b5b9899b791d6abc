import { expect, test } from "vitest";
import { publishProblem, questionSchema, templateSchema } from "../templates.js";
import { question, templateOf } from "./support.js";

const read = (fields) =>
  questionSchema.safeParse({ text: "Is it safe?", type: "yesno", ...fields });

test("a question without a failing answer weighs nothing", () => {
  expect(read({ type: "text", weight: 7 }).data.weight).toBe(0);
});

test("a failing answer takes its option's own spelling", () => {
  expect(
    read({ type: "choice", options: ["Good", "Poor"], failAnswer: " poor" }).data.failAnswer,
  ).toBe("Poor");
});

test.each([
  ["A choice needs at least two options.", { type: "choice", options: ["Good"] }],
  ["Two options are the same.", { type: "choice", options: ["Good", " good "] }],
  ["Only yes/no and choice questions have a failing answer.", { type: "number", failAnswer: "0" }],
  ["The failing answer must be one of this question's answers.", { failAnswer: "maybe" }],
  ["N/A cannot be the failing answer.", { failAnswer: "na" }],
  ["Enter a whole number from 0 to 10.", { weight: 11 }],
])("a question is refused with: %s", (message, fields) => {
  expect(read(fields).error.issues.map((issue) => issue.message)).toEqual([message]);
});

test.each([" 85 ", "85,0", "85%"])("a pass mark typed as %j is 85", (passMark) => {
  expect(templateSchema.parse({ name: "Yard", kind: "audit", passMark }).passMark).toBe(85);
});

test("a template without questions cannot be published", () => {
  expect(publishProblem(templateOf([]))).toBe("Add at least one question.");
});

test.each([
  [10, null],
  [11, "Nobody could submit this: it requires 11 photos, and a form holds 10."],
])("publishing %i required photo questions meets the problem %j", (count, problem) => {
  const questions = Array.from({ length: count }, () =>
    question({ type: "photo", required: true }),
  );
  expect(publishProblem(templateOf(questions, { scored: false }))).toBe(problem);
});
