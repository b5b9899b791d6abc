import { addTime, MINUTE } from "@handrail/core/dates.js";
import { Dependencies, Injectable } from "@nestjs/common";
import { mailDown, wrongCode, wrongPassword } from "../common/errors.js";
import { logError } from "../common/logging.js";
import { CLOCK, LOGGER, MAILER } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { listInvitationsFor } from "../invitations/invitations.repository.js";
import { findOrCreateUser } from "../users/users.repository.js";
import {
  consumeCode,
  deleteOtherSessions,
  findPasswordHash,
  saveCode,
  savePasswordHash,
  spendCodeTry,
} from "./auth.repository.js";
import { hashSecret, matchesSecret, newCode } from "./secrets.js";
import { SessionsService } from "./sessions.service.js";
import { ThrottleService } from "./throttle.service.js";

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

@Injectable()
@Dependencies(Database, SessionsService, ThrottleService, MAILER, CLOCK, LOGGER)
export class AuthService {
  constructor(db, sessions, throttle, mailer, clock, logger) {
    this.db = db;
    this.sessions = sessions;
    this.throttle = throttle;
    this.mailer = mailer;
    this.clock = clock;
    this.logger = logger;
  }

  /** The code is mailed at once and not queued, because the queue would store it unhashed. */
  async sendCode({ email, ip }) {
    await this.throttle.spendCodeRequest({ email, ip });
    const code = newCode();
    const expiresAt = addTime(this.clock.now(), CODE_MINUTES * MINUTE);
    await saveCode(this.db, { email, codeHash: await hashSecret(code), expiresAt });
    try {
      await this.mailer.sendMail({
        to: email,
        subject: "Your Handrail sign-in code",
        text: `Your code is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
      });
    } catch (error) {
      logError(this.logger, error, "A sign-in code could not be mailed");
      throw mailDown();
    }
  }

  async signIn({ email, code, password, ip }) {
    await this.throttle.spendTry({ email, ip });
    if (code) await this.checkCode(email, code);
    else await this.checkPassword(email, password);
    await this.throttle.forgive(email);

    const user = await findOrCreateUser(this.db, email);
    const tokens = await this.sessions.start(user.id);
    return { ...tokens, user, invitations: await listInvitationsFor(this.db, user) };
  }

  async checkCode(email, code) {
    const now = this.clock.now();
    const stored = await spendCodeTry(this.db, { email, now, mostTries: TRIES_PER_CODE });
    if (!(await matchesSecret(stored?.codeHash, code))) throw wrongCode();
    const wasUnused = await consumeCode(this.db, { email, codeHash: stored.codeHash });
    if (!wasUnused) throw wrongCode();
  }

  async checkPassword(email, password) {
    const stored = await findPasswordHash(this.db, email);
    if (!(await matchesSecret(stored, password))) throw wrongPassword();
  }

  /** Replacing a password ends the user's other sessions: someone else may have known the old one. */
  async setPassword(user, password) {
    const oldHash = await findPasswordHash(this.db, user.email);
    await savePasswordHash(this.db, user.id, await hashSecret(password));
    if (oldHash) await deleteOtherSessions(this.db, user);
  }
}
