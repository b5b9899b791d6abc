import compress from "@fastify/compress";
import multipart from "@fastify/multipart";
import { MINUTE } from "@handrail/core/dates.js";
import { LIMITS } from "@handrail/core/limits.js";
import { FastifyAdapter } from "@nestjs/platform-fastify";
import { logRequest } from "./logging.js";

const USUAL_BODY_BYTES = 100 * 1024;
const ROUTES_WITH_LARGE_BODIES = ["/sync/outbox", "/templates", "/templates/:id"];
const LEAST_COMPRESSED_BYTES = 16 * 1024;
// Long enough for the largest document over a poor link.
const REQUEST_TIMEOUT = 30 * MINUTE;

const hasBody = (headers) =>
  "transfer-encoding" in headers || Number(headers["content-length"]) > 0;

export async function createHttpAdapter({ trustedProxies }, logger) {
  const adapter = new FastifyAdapter({
    trustProxy: (_address, hop) => hop < trustedProxies,
    bodyLimit: USUAL_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT,
    // Long polls would otherwise hold up a shutdown. Phones resend whatever is cut off.
    forceCloseConnections: true,
  });
  const fastify = adapter.getInstance();

  fastify.addHook("onRoute", (route) => {
    if (ROUTES_WITH_LARGE_BODIES.includes(route.url)) route.bodyLimit = LIMITS.requestBytes;
  });
  fastify.addHook("onRequest", async ({ headers }, reply) => {
    // Many clients name a type on a call without a body, which Fastify would refuse.
    if (!hasBody(headers)) delete headers["content-type"];
    // A phone's HTTP cache is shared by everyone who signs in on it.
    reply.header("Cache-Control", "no-store");
  });
  fastify.addHook("onResponse", async (request, reply) => logRequest(logger, request, reply));

  await fastify.register(multipart);
  await fastify.register(compress, {
    encodings: ["gzip"],
    threshold: LEAST_COMPRESSED_BYTES,
    globalDecompression: false,
  });
  return adapter;
}
