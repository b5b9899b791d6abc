import "reflect-metadata";
import { LIMITS } from "@handrail/core/limits.js";
import { StandardSchemaValidationPipe } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import compression from "compression";
import { json } from "express";
import { AppModule } from "./app.module.js";
import { ErrorFilter } from "./common/error.filter.js";
import { malformed } from "./common/errors.js";
import { logRequests } from "./common/logging.js";
import { migrate } from "./database/migrate.js";

const systemClock = { now: () => new Date().toISOString() };

// Longer than a proxy keeps an idle connection, so the proxy is always the one to close it.
const KEEP_ALIVE_MS = 75_000;
// Long enough for the largest document over a poor link.
const REQUEST_TIMEOUT_MS = 30 * 60_000;

/** Migrates the database and builds the application. The caller makes it listen. */
export async function createServer({ config, mailer, logger, clock = systemClock }) {
  await migrate(config.databaseUrl, logger);

  const app = await NestFactory.create(AppModule.using({ config, mailer, logger, clock }), {
    logger: ["fatal"],
    abortOnError: false,
    bodyParser: false,
    forceCloseConnections: true,
  });

  app.set("trust proxy", config.trustedProxies);
  app.set("etag", false);
  app.useSecurityHeaders();
  app.use(logRequests(logger));
  app.use(compression({ threshold: "16kb" }));
  app.use(["/sync", "/templates"], json({ limit: LIMITS.requestBytes }));
  app.use(json());
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: malformed }));
  app.useGlobalFilters(new ErrorFilter(logger));

  const server = app.getHttpServer();
  server.keepAliveTimeout = KEEP_ALIVE_MS;
  server.requestTimeout = REQUEST_TIMEOUT_MS;
  return app;
}
