import { randomUUID } from "node:crypto";
import { BLANK_DETAILS } from "../forms.js";

export const SEED = { seed: 1904, numRuns: 300 };

export const question = (fields) => ({
  id: randomUUID(),
  text: "Is it safe?",
  type: "yesno",
  options: [],
  required: false,
  weight: 0,
  failAnswer: null,
  ...fields,
});

export const templateOf = (questions, fields) => ({
  kind: "inspection",
  scored: true,
  passMark: 80,
  questions,
  ...fields,
});

export const answersTo = (template, values) =>
  values.map((value, index) => ({
    id: randomUUID(),
    questionId: template.questions[index].id,
    value,
    note: "",
  }));

export const formOf = (fields) => ({
  id: randomUUID(),
  ...BLANK_DETAILS,
  answers: [],
  photos: [],
  ...fields,
});
