import { migrate } from "./migrations.js";

/**
 * Wraps one SQLite connection. Every read and write waits its turn in one queue, because
 * expo-sqlite lets concurrent callers run inside each other's transactions.
 */
export async function connect(sqlite) {
  const queries = {
    all: ({ sql, values }) => sqlite.getAllAsync(sql, values),
    first: ({ sql, values }) => sqlite.getFirstAsync(sql, values),
    run: ({ sql, values }) => sqlite.runAsync(sql, values),
    runScript: (script) => sqlite.execAsync(script),
  };
  let lastTurn = Promise.resolve();

  function read(work) {
    const turn = lastTurn.then(() => work(queries));
    // The caller hears of a failure through `turn`. The queue only has to move on.
    lastTurn = turn.catch(() => {});
    return turn;
  }

  const write = (work) =>
    read(async () => {
      await sqlite.execAsync("BEGIN IMMEDIATE");
      try {
        const result = await work(queries);
        await sqlite.execAsync("COMMIT");
        return result;
      } catch (error) {
        // After a full disk, SQLite may have rolled back already.
        if (await sqlite.isInTransactionAsync()) await sqlite.execAsync("ROLLBACK");
        throw error;
      }
    });

  await sqlite.execAsync(
    "PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON",
  );
  await write(migrate);
  return { read, write };
}
