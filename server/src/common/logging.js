import { pinoHttp } from "pino-http";

/** Logs a request's route and outcome. Headers, queries and bodies can hold secrets or injuries. */
export function logRequests(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request) => ({ method: request.method, path: request.path }),
      res: (response) => ({ status: response.statusCode }),
      err: () => undefined,
    },
  });
}

/** Leaves out an error's other properties: PostgreSQL's `detail` quotes the whole failing row. */
export function logError(logger, error, what) {
  logger.error({ error: { code: error.code, stack: error.stack } }, what);
}
