export const json = (value) => JSON.stringify(value);

/** The JSON in a row's `record` column, or null without a row. */
export const recordOf = (row) => row && JSON.parse(row.record);
