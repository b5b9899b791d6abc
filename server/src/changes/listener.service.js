import { EventEmitter } from "node:events";
import { Dependencies, Injectable } from "@nestjs/common";
import pg from "pg";
import { logError } from "../common/logging.js";
import { CONFIG, LOGGER } from "../common/tokens.js";

const RECONNECT_MS = 1000;

/** One LISTEN connection for the whole process. It wakes the polls that wait in it. */
@Injectable()
@Dependencies(CONFIG, LOGGER)
export class ListenerService {
  constructor(config, logger) {
    this.config = config;
    this.logger = logger;
    this.events = new EventEmitter().setMaxListeners(0);
  }

  onModuleInit() {
    return this.listen();
  }

  async listen() {
    const report = (error) => logError(this.logger, error, "Listening for changes failed");
    this.client = new pg.Client({ connectionString: this.config.databaseUrl, keepAlive: true });
    this.client.on("notification", ({ payload }) => this.events.emit(payload));
    this.client.on("error", report);
    this.client.once("end", () => {
      if (this.isClosing) return;
      this.reconnection = setTimeout(() => this.listen().catch(report), RECONNECT_MS);
    });
    await this.client.connect();
    await this.client.query("LISTEN changes");
    // Whatever was announced while the connection was down has been missed.
    for (const name of this.events.eventNames()) this.events.emit(name);
  }

  /** `woken` resolves on a change for one of the audiences, after `seconds`, or on `stop()`. */
  watch({ orgId, audiences, seconds }) {
    const names = audiences.map((audience) => `${orgId} ${audience}`);
    let wake;
    const woken = new Promise((resolve) => (wake = resolve));
    const timer = setTimeout(wake, seconds * 1000);
    for (const name of names) this.events.on(name, wake);

    const stop = () => {
      clearTimeout(timer);
      for (const name of names) this.events.off(name, wake);
      wake();
    };
    return { woken, stop };
  }

  async beforeApplicationShutdown() {
    this.isClosing = true;
    clearTimeout(this.reconnection);
    await this.client.end();
  }
}
