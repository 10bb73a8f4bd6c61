import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "pino";

/** Logs one line per request. It names the route pattern, because a URL can contain a search for a client. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    request.id = randomUUID();
    response.set("X-Request-Id", request.id);
    response.once("finish", () => {
      const route: { path: string } | undefined = request.route;
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        { requestId: request.id, method: request.method, route: route?.path, status: response.statusCode, durationMs },
        "request finished",
      );
    });
    next();
  };
}
