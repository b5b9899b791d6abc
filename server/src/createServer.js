import "reflect-metadata";
import { StandardSchemaValidationPipe } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import { AppModule } from "./app.module.js";
import { ErrorFilter } from "./common/error.filter.js";
import { malformed } from "./common/errors.js";
import { createHttpAdapter } from "./common/http.js";
import { migrate } from "./database/migrate.js";

const systemClock = { now: () => new Date().toISOString() };

/** Migrates the database and builds the application. The caller makes it listen. */
export async function createServer({ config, mailer, logger, clock = systemClock }) {
  await migrate(config.databaseUrl, logger);

  const app = await NestFactory.create(
    AppModule.using({ config, mailer, logger, clock }),
    await createHttpAdapter(config, logger),
    { logger: ["fatal"], abortOnError: false },
  );
  app.useSecurityHeaders();
  app.useGlobalPipes(new StandardSchemaValidationPipe({ exceptionFactory: malformed }));
  app.useGlobalFilters(new ErrorFilter(logger));
  return app;
}
