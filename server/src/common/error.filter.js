import { Catch } from "@nestjs/common";
import { notFound, Refusal, serverFault, tooLarge, unreadable } from "./errors.js";
import { logError } from "./logging.js";

/** Nest, Express and the body parser raise errors of their own, which carry a status. */
function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (error.status === 404) return notFound("address");
  if (error.status === 413) return tooLarge("request", error.cause.limit);
  if (error.status >= 400 && error.status < 500) return unreadable(error.status);
  return null;
}

@Catch()
export class ErrorFilter {
  constructor(logger) {
    this.logger = logger;
  }

  catch(error, host) {
    const response = host.switchToHttp().getResponse();
    const refusal = asRefusal(error);
    if (!refusal) logError(this.logger, error, "A request failed");

    // Cutting the connection is the only way left to say that a download is not whole.
    if (response.headersSent) return response.destroy();

    const { status, code, message, fields, record, retryAfter } = refusal ?? serverFault();
    if (retryAfter) response.set("Retry-After", String(retryAfter));
    return response.status(status).type("json").json({ code, message, fields, record });
  }
}
