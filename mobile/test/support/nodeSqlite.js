import Database from "better-sqlite3";

const bindable = (values) =>
  values.map((value) => (typeof value === "boolean" ? Number(value) : value));

/** Real SQLite, behind the part of expo-sqlite's interface that the app uses. */
export function openNodeSqlite(path) {
  const database = new Database(path);
  return {
    execAsync: async (script) => database.exec(script),
    runAsync: async (text, values) => database.prepare(text).run(...bindable(values)),
    getAllAsync: async (text, values) => database.prepare(text).all(...bindable(values)),
    getFirstAsync: async (text, values) => database.prepare(text).get(...bindable(values)) ?? null,
    isInTransactionAsync: async () => database.inTransaction,
    closeSync: () => database.close(),
  };
}
