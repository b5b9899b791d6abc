import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";

export async function migrate(databaseUrl, logger) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL("../../migrations", import.meta.url)),
    migrationsTable: "migrations",
    direction: "up",
    // Several server processes may start at once.
    advisoryLockMode: "wait",
    log: (message) => logger.debug(message),
  });
}
