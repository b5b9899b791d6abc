import { addTime, DAY, HOUR } from "@handrail/core/dates.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { signedOut } from "../common/errors.js";
import { CLOCK } from "../common/tokens.js";
import { Database } from "../database/database.js";
import {
  deleteExpiredSignIns,
  deleteSession,
  findSessionUser,
  insertSession,
  renewSession,
} from "./auth.repository.js";
import { hashToken, newToken } from "./secrets.js";

const ACCESS_LIFETIME = HOUR;
const UNUSED_SESSION_LIFETIME = 60 * DAY;

const toStored = ({ accessToken, refreshToken }, now) => ({
  accessHash: hashToken(accessToken),
  refreshHash: hashToken(refreshToken),
  accessExpiresAt: addTime(now, ACCESS_LIFETIME),
  refreshExpiresAt: addTime(now, UNUSED_SESSION_LIFETIME),
});

@Injectable()
@Dependencies(Database, CLOCK)
export class SessionsService {
  constructor(db, clock) {
    this.db = db;
    this.clock = clock;
  }

  async start(userId) {
    const now = this.clock.now();
    const tokens = { accessToken: newToken(), refreshToken: newToken() };
    await deleteExpiredSignIns(this.db, now);
    await insertSession(this.db, { userId, ...toStored(tokens, now) });
    return tokens;
  }

  /** The refresh token stays the same, so a reply that is lost on the way ends no session. */
  async refresh(refreshToken) {
    const now = this.clock.now();
    const tokens = { accessToken: newToken(), refreshToken };
    const renewed = await renewSession(this.db, toStored(tokens, now), now);
    if (!renewed) throw signedOut();
    return tokens;
  }

  async identify(accessToken) {
    const user = await findSessionUser(this.db, hashToken(accessToken), this.clock.now());
    if (!user) throw signedOut();
    return user;
  }

  async end(refreshToken) {
    await deleteSession(this.db, hashToken(refreshToken));
  }
}
