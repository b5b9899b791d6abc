import { Dependencies, Injectable } from "@nestjs/common";
import { Logger, run } from "graphile-worker";
import { deleteExpiredSignIns } from "../auth/auth.repository.js";
import { AlertsService } from "../cases/alerts.service.js";
import { CLOCK, LOGGER, MAILER } from "../common/tokens.js";
import { Database } from "../database/database.js";

const JOBS_AT_ONCE = 6;
const LOG_LEVELS = { error: "error", warning: "warn", info: "debug", debug: "debug" };

/** Runs queued work. A job that throws is tried again, with longer and longer waits. */
@Injectable()
@Dependencies(Database, AlertsService, MAILER, CLOCK, LOGGER)
export class JobsService {
  constructor(db, alerts, mailer, clock, logger) {
    this.db = db;
    this.logger = logger;
    this.tasks = {
      sendMail: async (mail) => {
        await mailer.sendMail(mail);
      },
      repeatAlert: (alert) => alerts.repeat(alert),
      deleteExpiredSignIns: () => deleteExpiredSignIns(db, clock.now()),
    };
  }

  async onModuleInit() {
    this.runner = await run({
      pgPool: this.db.pool,
      taskList: this.tasks,
      crontab: "0 3 * * * deleteExpiredSignIns",
      concurrency: JOBS_AT_ONCE,
      noHandleSignals: true,
      // Only the message is logged. The details beside it hold the job's payload.
      logger: new Logger(() => (level, message) => this.logger[LOG_LEVELS[level]](message)),
    });
  }

  beforeApplicationShutdown() {
    return this.runner.stop();
  }
}
