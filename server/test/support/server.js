import pino from "pino";
import { createServer } from "../../src/createServer.js";
import { createScratch } from "./scratch.js";

/** The real server on a scratch database, with its mail, log and clock in the test's hands. */
export async function startServerOn({ databaseUrl, mediaDir, pool }) {
  const server = { databaseUrl, mediaDir, pool, mails: [], log: [], isMailDown: false, time: null };
  const parts = {
    config: { databaseUrl, mediaDir, trustedProxies: 0 },
    logger: pino({ level: "debug" }, { write: (line) => server.log.push(line) }),
    clock: { now: () => server.time ?? new Date().toISOString() },
    mailer: {
      async sendMail(mail) {
        if (server.isMailDown) throw new Error("The mail server is down.");
        server.mails.push(mail);
      },
    },
  };

  server.mailer = parts.mailer;

  async function listen(port) {
    server.app = await createServer(parts);
    server.routes = [];
    server.app
      .getHttpAdapter()
      .getInstance()
      .addHook("onRoute", ({ method, url }) => {
        if (method !== "HEAD") server.routes.push(`${method} ${url}`);
      });
    await server.app.listen(port, "127.0.0.1");
    server.url = await server.app.getUrl();
  }

  server.stop = () => server.app.close();
  server.restart = async () => {
    await server.app.close();
    await listen(new URL(server.url).port);
  };
  await listen(0);
  return server;
}

export async function startServer() {
  const scratch = await createScratch();
  const server = await startServerOn(scratch);
  server.stop = async () => {
    await server.app.close();
    await scratch.remove();
  };
  return server;
}

/** Brings waiting jobs forward, so that no test sleeps through a delay or a retry's backoff. */
export function runWaitingJobs(server) {
  return server.pool.query("UPDATE jobs SET run_at = now()");
}

export async function listJobs(server, task) {
  const { rows } = await server.pool.query("SELECT * FROM jobs WHERE task = $1 ORDER BY id", [
    task,
  ]);
  return rows;
}

export const mailsTo = (server, { email }) => server.mails.filter((mail) => mail.to === email);
