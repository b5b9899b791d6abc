import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";
import { onPostgres, urlOfDatabase } from "../../../dev/postgres.js";

/** An empty database and media folder for one run. `pool` is the test's own way into it. */
export async function createScratch() {
  const name = `handrail_scratch_${randomBytes(6).toString("hex")}`;
  await onPostgres((client) => client.query(`CREATE DATABASE ${name}`));
  const databaseUrl = urlOfDatabase(name);
  const mediaDir = await mkdtemp(join(tmpdir(), "handrail-media-"));
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 2, application_name: "test" });

  async function remove() {
    // Dropping the database cuts any connection that is still closing.
    pool.on("error", () => {});
    await pool.end();
    await onPostgres((client) => client.query(`DROP DATABASE ${name} WITH (FORCE)`));
    await rm(mediaDir, { recursive: true });
  }

  return { databaseUrl, mediaDir, pool, remove };
}
