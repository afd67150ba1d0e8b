import rateLimit from "@fastify/rate-limit";
import Fastify, {
  type FastifyBaseLogger,
  type FastifyError,
  type FastifyInstance,
  LogController
} from "fastify";
import type { Config } from "../config";
import { MAX_REPORT_BODY_BYTES } from "../report";
import { registerReportsRoute, type SaveReport } from "./reports-route";

const REQUEST_TIMEOUT_MS = 20_000;

export async function createApp(
  config: Config,
  logger: FastifyBaseLogger,
  saveReport: SaveReport
): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: logger,
    // The default request log holds the URL and the client's IP address.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_REPORT_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: config.TRUST_PROXY ?? false
  });

  await app.register(rateLimit, {
    max: config.RATE_LIMIT_MAX,
    timeWindow: "1 minute"
  });

  app.setErrorHandler((error: FastifyError, request, reply) => {
    const { statusCode = 500, code, message } = error;
    if (statusCode >= 500) {
      request.log.error({ err: error }, "Request failed");
      return reply.code(500).send({ message: "Internal server error" });
    }
    request.log.info({ statusCode, code }, "Request rejected");
    const field = statusCode === 400 ? "body" : undefined;
    return reply.code(statusCode).send({ message, field });
  });

  // close() waits for keep-alive connections that were busy when it started.
  app.addHook("onSend", async (_request, reply) => {
    if (!app.server.listening) reply.header("Connection", "close");
  });

  registerReportsRoute(app, saveReport);
  return app;
}
