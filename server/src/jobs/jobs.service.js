import { setTimeout } from "node:timers/promises";
import { Dependencies, Injectable } from "@nestjs/common";
import { AlertsService } from "../cases/alerts.service.js";
import { logError } from "../common/logging.js";
import { LOGGER, MAILER } from "../common/tokens.js";
import { Database } from "../database/database.js";
import { lockDueJob, postponeJob, removeJob } from "./jobs.repository.js";

const JOBS_AT_ONCE = 5;
const IDLE_MS = 500;
const FIRST_RETRY_SECONDS = 2;
const LONGEST_RETRY_SECONDS = 600;
// About three days.
const MOST_ATTEMPTS = 440;

const isUnknownRecipient = (error) => error.command === "RCPT TO" && error.responseCode >= 500;

/**
 * Runs queued work. A job is held by its row lock alone, so if this process is killed or the
 * database restarts, an urgent e-mail is free at once for whoever looks next.
 */
@Injectable()
@Dependencies(Database, AlertsService, MAILER, LOGGER)
export class JobsService {
  constructor(db, alerts, mailer, logger) {
    this.db = db;
    this.logger = logger;
    this.tasks = {
      sendMail: (mail) => mailer.sendMail(mail),
      repeatAlert: (alert) => alerts.repeat(alert),
    };
  }

  onModuleInit() {
    this.workers = Array.from({ length: JOBS_AT_ONCE }, () => this.work());
  }

  async work() {
    while (!this.isStopping) {
      const hadJob = await this.db
        .transaction((tx) => this.runDueJob(tx))
        .catch((error) => logError(this.logger, error, "Jobs could not be read"));
      if (!hadJob) await setTimeout(IDLE_MS);
    }
  }

  async runDueJob(tx) {
    const job = await lockDueJob(tx);
    if (!job) return false;
    try {
      await this.tasks[job.task](job.payload);
      await removeJob(tx, job.id);
    } catch (error) {
      await this.recordFailure(tx, job, error);
    }
    return true;
  }

  recordFailure(tx, job, error) {
    const isHopeless = job.attempts >= MOST_ATTEMPTS || isUnknownRecipient(error);
    logError(
      this.logger,
      error,
      `${job.task} failed, and ${isHopeless ? "is given up" : "will be tried again"}`,
    );
    if (isHopeless) return removeJob(tx, job.id);
    const seconds = Math.min(FIRST_RETRY_SECONDS * 2 ** job.attempts, LONGEST_RETRY_SECONDS);
    return postponeJob(tx, job.id, { seconds, reason: error.message });
  }

  async beforeApplicationShutdown() {
    this.isStopping = true;
    await Promise.all(this.workers);
  }
}
