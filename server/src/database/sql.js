import sql, { empty } from "sql-template-tag";

export { sql };

/** pg would send a bare array as a PostgreSQL array. */
export const json = (value) => JSON.stringify(value);

/** A part of a statement that is there only when its condition holds. */
export const when = (condition, fragment) => (condition ? fragment : empty);
