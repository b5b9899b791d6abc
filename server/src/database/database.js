import { Dependencies, Injectable } from "@nestjs/common";
import pg from "pg";
import { logError } from "../common/logging.js";
import { CONFIG, LOGGER } from "../common/tokens.js";
import { queriesOn } from "./queries.js";
import { createTransaction } from "./transaction.js";

const POOL_SIZE = 16;
const CONNECT_TIMEOUT_MS = 10_000;

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;
const parseTimestamp = pg.types.getTypeParser(TIMESTAMPTZ);

// By default a date is shifted by the process's time zone, and a count comes back as text.
const types = new pg.TypeOverrides();
types.setTypeParser(DATE, (text) => text);
types.setTypeParser(INT8, Number);
types.setTypeParser(TIMESTAMPTZ, (text) => parseTimestamp(text).toISOString());

@Injectable()
@Dependencies(CONFIG, LOGGER)
export class Database {
  constructor(config, logger) {
    this.pool = new pg.Pool({
      connectionString: config.databaseUrl,
      max: POOL_SIZE,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      // Compiling a plan takes longer than any of our queries takes to run.
      options: "-c jit=off",
      types,
    });
    // Without listeners, a connection that PostgreSQL drops would end the process.
    const report = (error) => logError(logger, error, "A database connection was lost");
    this.pool.on("error", report);
    this.pool.on("connect", (client) => client.on("error", report));

    // Outside a transaction, the database itself is what a repository function takes.
    Object.assign(this, queriesOn(this.pool));
  }

  /** Runs `work(tx)` as one transaction in an organisation, and gives its result. */
  async write(orgId, work) {
    const { result } = await this.writeNumbered(orgId, work);
    return result;
  }

  /** As `write`, but also gives the organisation's change counter as of the commit. */
  writeNumbered(orgId, work) {
    return this.withClient(async (client) => {
      await client.query("BEGIN");
      const { tx, commit } = createTransaction(client, orgId);
      const result = await work(tx);
      return { result, changeNumber: await commit() };
    });
  }

  /** Runs `work(db)` with every query seeing the database as of one moment. */
  snapshot(work) {
    return this.transaction(work, "BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY");
  }

  /** A transaction that belongs to no organisation, and so announces nothing. */
  transaction(work, begin = "BEGIN") {
    return this.withClient(async (client) => {
      await client.query(begin);
      const result = await work(queriesOn(client));
      await client.query("COMMIT");
      return result;
    });
  }

  async withClient(work) {
    const client = await this.pool.connect();
    try {
      return await work(client);
    } catch (error) {
      await client.query("ROLLBACK");
      throw error;
    } finally {
      client.release();
    }
  }

  onApplicationShutdown() {
    return this.pool.end();
  }
}
