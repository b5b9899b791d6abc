/** Logs a request's path and outcome. Headers, queries and bodies can hold secrets or injuries. */
export function logRequest(logger, { method, url }, reply) {
  logger.info({
    method,
    path: url.split("?")[0],
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}

/** Leaves out an error's other properties: PostgreSQL's `detail` quotes the whole failing row. */
export function logError(logger, error, what) {
  logger.error({ error: { code: error.code, stack: error.stack } }, what);
}
