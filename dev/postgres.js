import { existsSync } from "node:fs";
import pg from "pg";

if (existsSync(".env")) process.loadEnvFile();

export const DATABASE_URL =
  process.env.DATABASE_URL ?? "postgres://postgres:postgres@localhost:5432/handrail_dev";

/** The address of another database on the same PostgreSQL server. */
export function urlOfDatabase(name) {
  const url = new URL(DATABASE_URL);
  url.pathname = name;
  return url.href;
}

/** Runs `work(client)` in the maintenance database, from which others are made and dropped. */
export async function onPostgres(work) {
  const connectionString = urlOfDatabase("postgres");
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(DATABASE_URL).host} (${error.message || error.code}).\n` +
        "Start your database server, or set DATABASE_URL to its address, in the shell or in .env:\n" +
        "  DATABASE_URL=postgres://user:password@localhost:5432/handrail_dev",
    );
  }
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}
