import { Catch } from "@nestjs/common";
import { notFound, Refusal, serverFault, tooLarge, unreadable } from "./errors.js";
import { logError } from "./logging.js";

/** Nest and Fastify raise errors of their own, which carry a status. */
function asRefusal(error, request) {
  if (error instanceof Refusal) return error;
  const status = error.status ?? error.statusCode;
  if (status === 404) return notFound("address");
  if (status === 413) return tooLarge("request", request.routeOptions.bodyLimit);
  if (status >= 400 && status < 500) return unreadable(status);
  return null;
}

@Catch()
export class ErrorFilter {
  constructor(logger) {
    this.logger = logger;
  }

  catch(error, host) {
    const http = host.switchToHttp();
    const reply = http.getResponse();
    const refusal = asRefusal(error, http.getRequest());
    if (!refusal) logError(this.logger, error, "A request failed");

    const { status, code, message, fields, record, retryAfter } = refusal ?? serverFault();
    if (retryAfter) reply.header("Retry-After", retryAfter);
    // Fastify would hang up on a client that is still sending, which would then never read why.
    reply.removeHeader("Connection");
    reply.status(status).type("application/json").send({ code, message, fields, record });
  }
}
