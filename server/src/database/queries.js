const statementNames = new Map();

/** A named statement is parsed once for each connection. Values are never part of the text. */
function nameOf(text) {
  if (!statementNames.has(text)) statementNames.set(text, `statement_${statementNames.size}`);
  return statementNames.get(text);
}

/** What every repository function takes first: a way to run SQL on the pool or in a transaction. */
export function queriesOn(connection) {
  async function all({ text, values }) {
    const result = await connection.query({ name: nameOf(text), text, values });
    return result.rows;
  }

  async function first(statement) {
    const rows = await all(statement);
    return rows[0] ?? null;
  }

  /** For a filtered read, whose best plan depends on its values: it is planned afresh each time. */
  async function search({ text, values }) {
    const result = await connection.query(text, values);
    return result.rows;
  }

  return { all, first, search, run: all };
}
