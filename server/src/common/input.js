import { id, instant, wholeNumber } from "@handrail/core/fields.js";
import { LIMITS } from "@handrail/core/limits.js";
import { Param } from "@nestjs/common";
import { z } from "zod";
import { malformed } from "./errors.js";

const DEFAULT_PAGE_SIZE = 30;

export const IdParam = (name = "id") => Param(name, { schema: id });

export function parse(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (error) throw malformed(error.issues);
  return data;
}

/** A query string's schema. A parameter that is left blank counts as not given. */
export const queryOf = (fields) =>
  z.preprocess(
    (query) => Object.fromEntries(Object.entries(query).filter(([, value]) => value !== "")),
    z.object(fields),
  );

/** The parameters of a paged list. Its cursor is the last row's sort value and id. */
export const pagingBy = (sortValue = instant) => ({
  limit: wholeNumber({ min: 1, max: LIMITS.rowsPerPage }).default(DEFAULT_PAGE_SIZE),
  cursor: z
    .string()
    .transform((cursor) => cursor.split("_"))
    .pipe(z.tuple([sortValue, id], "Use the cursor from the page before."))
    .optional(),
});

/** Makes a page from rows that were read with a limit one higher than the page's. */
export function toPage(rows, { limit, sortValueOf }) {
  const items = rows.slice(0, limit);
  const last = items.at(-1);
  return { items, nextCursor: rows.length > limit ? `${sortValueOf(last)}_${last.id}` : null };
}
