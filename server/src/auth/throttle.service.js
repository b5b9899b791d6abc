import { Dependencies, Injectable } from "@nestjs/common";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { tooManyTries } from "../common/errors.js";
import { Database } from "../database/database.js";

const WINDOW_SECONDS = 15 * 60;
const CODES_PER_ADDRESS = 8;
const TRIES_PER_ADDRESS = 15;
// A whole site may sign in from one IP address at the start of a shift.
const CALLS_PER_CLIENT = 1000;

async function spend(limiter, key) {
  try {
    await limiter.consume(key);
  } catch (outcome) {
    if (outcome instanceof RateLimiterRes)
      throw tooManyTries(Math.ceil(outcome.msBeforeNext / 1000));
    throw outcome;
  }
}

/** Limits sign-in calls. The counts are in PostgreSQL, so all server processes share them. */
@Injectable()
@Dependencies(Database)
export class ThrottleService {
  constructor(db) {
    const limiter = (keyPrefix, points) =>
      new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: "pool",
        tableName: "rate_limits",
        tableCreated: true,
        duration: WINDOW_SECONDS,
        keyPrefix,
        points,
      });
    this.clients = limiter("client", CALLS_PER_CLIENT);
    this.codes = limiter("code", CODES_PER_ADDRESS);
    this.tries = limiter("try", TRIES_PER_ADDRESS);
  }

  async spendCodeRequest({ email, ip }) {
    await spend(this.clients, ip);
    await spend(this.codes, email);
  }

  async spendTry({ email, ip }) {
    await spend(this.clients, ip);
    await spend(this.tries, email);
  }

  async forgive(email) {
    await this.codes.delete(email);
    await this.tries.delete(email);
  }
}
