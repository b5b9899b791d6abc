// The building blocks of every schema. Their messages are shown beside the field.
import { z } from "zod";
import { readDate } from "./dates.js";
import { LIMITS } from "./limits.js";
import { readNumber } from "./numbers.js";
import { cleanText, comparable, lengthProblem } from "./text.js";

const LAST_INSTANT = Date.parse("9000-01-01T00:00:00Z");

/** Lets a function that gives `{ value }` or `{ problem }` serve as a zod transform. */
const readWith = (read) => (input, context) => {
  const { value, problem } = read(input);
  if (!problem) return value;
  context.addIssue({ code: "custom", message: problem });
  return z.NEVER;
};

export const orNull = (schema) => schema.nullable().default(null);

export const id = z.guid("This is not a valid id.").toLowerCase();

export const chosenId = (message) => z.guid(message).toLowerCase();

/** Text of any length, for drafts: they are kept even when they could not be submitted. */
export const draftText = z
  .string("This must be text.")
  .nullish()
  .transform((text) => cleanText(text ?? ""));

export const optionalText = (limit) =>
  draftText.transform(
    readWith((text) => ({ value: text.trim(), problem: lengthProblem(text, limit) })),
  );

export const requiredText = (message, limit = LIMITS.nameCharacters) =>
  optionalText(limit).refine((text) => text !== "", message);

export const note = optionalText(LIMITS.noteCharacters);

/** One of the keys of `labels`, in any letter case. */
export function oneOf(labels, message) {
  const values = Object.keys(labels);
  const error = message ?? `Choose one of: ${values.join(", ")}.`;
  return z.string(error).overwrite(comparable).pipe(z.enum(values, error));
}

/** A list whose length is checked before its items, so that a huge one is refused at once. */
export const listOf = (item, { limit, noun }) =>
  z
    .array(z.unknown(), `Send a list of ${noun}.`)
    .max(limit, `Use at most ${limit} ${noun}.`)
    .pipe(z.array(item))
    .default(() => []);

export const email = z
  .string("Enter an e-mail address.")
  .trim()
  .toLowerCase()
  .max(254, "This e-mail address is too long.")
  .pipe(z.email("Enter a full e-mail address."));

export const instant = z.iso
  .datetime({ offset: true, error: "Give a date and time with its time zone." })
  .transform(Date.parse)
  .refine((time) => time >= 0 && time < LAST_INSTANT, "This date is out of range.")
  .transform((time) => new Date(time).toISOString());

export const calendarDate = (message = "Choose a date.") =>
  z.string(message).transform(readWith(readDate));

/** A whole number, sent as one or typed as text. */
export function wholeNumber({ min, max }) {
  const message = `Enter a whole number from ${min} to ${max}.`;
  const typed = z.string().transform((text) => Number(readNumber(text.replace(/%\s*$/, "")).value));
  return z
    .union([z.number(), typed], message)
    .pipe(z.int(message).min(min, message).max(max, message));
}

export const regulationRefs = listOf(requiredText("Give the citation."), {
  limit: LIMITS.regulationsPerRecord,
  noun: "regulations",
});

export const hasDuplicates = (values) => new Set(values).size !== values.length;
