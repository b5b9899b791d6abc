import { expect, test } from "vitest";
import { checkSubmission } from "../submission.js";
import { answersTo, formOf, question, templateOf } from "./support.js";

const NOW = "2027-03-17T12:00:00.000Z";
const TOMORROW = "2027-03-18T12:00:00.000Z";
const incident = templateOf([], { kind: "incident" });

function problemsWith(fields, value) {
  const template = templateOf([question({ required: true, ...fields })]);
  return Object.values(
    checkSubmission(formOf({ answers: answersTo(template, [value]) }), template).problems,
  );
}

test.each([
  ["number", "0"],
  ["yesno", "no"],
  ["yesno", "na"],
])("a required %s question is answered by %j", (type, value) => {
  expect(problemsWith({ type }, value)).toEqual([]);
});

test("spaces do not answer a required question", () => {
  expect(problemsWith({ type: "text" }, "   ")).toEqual(["Answer this question."]);
});

test("text does not answer a photo question", () => {
  expect(problemsWith({ type: "photo" }, "see attached")).toEqual(["Add a photo."]);
});

test("a photo answers a photo question", () => {
  const template = templateOf([question({ type: "photo", required: true })]);
  const answers = answersTo(template, [""]);
  expect(
    checkSubmission(formOf({ answers, photos: [{ parentId: answers[0].id }] }), template).isValid,
  ).toBe(true);
});

test("a choice outside the options is refused", () => {
  expect(problemsWith({ type: "choice", options: ["Good", "Poor"] }, "Fair")).toEqual([
    "Choose one of the options.",
  ]);
});

test("answers are stored in one spelling", () => {
  const template = templateOf([
    question({ type: "number" }),
    question({ type: "choice", options: ["Very good"] }),
  ]);
  const { answers } = checkSubmission(
    formOf({ answers: answersTo(template, ["1,50", " very  GOOD"]) }),
    template,
  );
  expect(answers.map((answer) => answer.value)).toEqual(["1.5", "Very good"]);
});

test.each([
  [2000, []],
  [2001, ["Use at most 2,000 characters. This has 2,001."]],
])("a text answer of %i emoji has the problems %j", (count, problems) => {
  expect(problemsWith({ type: "text" }, "🙂".repeat(count))).toEqual(problems);
});

test("an answer to another template's question is refused", () => {
  const answers = answersTo(templateOf([question()]), ["yes"]);
  expect(checkSubmission(formOf({ answers }), templateOf([])).problems).toEqual({
    answers: "An answer is not from this template.",
  });
});

test("a blank incident lacks its time and its severity", () => {
  expect(checkSubmission(formOf(), incident, { now: NOW }).problems).toEqual({
    occurredAt: "Say when it happened.",
    severity: "Choose a severity.",
  });
});

test("a near miss needs no severity", () => {
  expect(checkSubmission(formOf(), templateOf([], { kind: "near_miss" })).isValid).toBe(true);
});

test("the phone refuses an incident in the future", () => {
  const { problems } = checkSubmission(
    formOf({ severity: "low", occurredAt: TOMORROW }),
    incident,
    { now: NOW },
  );
  expect(problems).toEqual({ occurredAt: "This cannot be in the future." });
});
