import nodemailer from "nodemailer";
import pino from "pino";
import { readConfig } from "./config.js";
import { createServer } from "./createServer.js";

const { config, problem } = readConfig(process.env);
if (problem) {
  console.error(`Handrail cannot start.\n${problem}`);
  process.exit(1);
}

const logger = pino();
const mailer = nodemailer.createTransport(config.smtpUrl, { from: config.mailFrom });
const app = await createServer({ config, mailer, logger });
app.enableShutdownHooks();
await app.listen(config.port, config.host);
logger.info({ url: await app.getUrl() }, "Handrail is listening");
