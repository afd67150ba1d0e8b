import cors from "@fastify/cors";
import Fastify from "fastify";
import { setTimeout as sleep } from "node:timers/promises";
import * as z from "zod/mini";
import {
  describeValidationError,
  MAX_REPORT_BODY_BYTES,
  type Report,
  reportSchema
} from "../../src/shared/api/reports/report-schema";

const MODES = ["accept", "delay", "refuse", "fail", "offline"] as const;
const modeSchema = z.object({ mode: z.enum(MODES) });

export type ReportServerMode = (typeof MODES)[number];

/** Longer than the app's 15 s timeout. */
const DEFAULT_DELAY_MS = 20_000;

/**
 * An in-memory report server. The mode applies to `POST /reports` only:
 * - `accept` records the report and answers 200.
 * - `delay` records the report and answers 200 after `delayMs`.
 * - `refuse` answers 400, and `fail` answers 503.
 * - `offline` closes the connection without a response.
 */
export function createFakeReportServer({ delayMs = DEFAULT_DELAY_MS } = {}) {
  const reportsById = new Map<string, Report>();
  let mode: ReportServerMode = "accept";

  const app = Fastify({
    bodyLimit: MAX_REPORT_BODY_BYTES,
    forceCloseConnections: true
  });
  app.register(cors, { methods: ["GET", "POST", "PUT"] });

  app.post("/reports", async (request, reply) => {
    if (mode === "offline") {
      request.socket.destroy();
      return reply.hijack();
    }
    if (mode === "refuse" || mode === "fail") {
      const statusCode = mode === "refuse" ? 400 : 503;
      return reply.code(statusCode).send({ message: `mode is ${mode}` });
    }

    const { data: report, error } = reportSchema.safeParse(request.body);
    if (error) return reply.code(400).send(describeValidationError(error));

    if (!reportsById.has(report.id)) reportsById.set(report.id, report);
    if (mode === "delay") await sleep(delayMs, undefined, { ref: false });
    return { id: report.id };
  });

  app.get("/reports", async () => [...reportsById.values()]);

  app.get("/mode", async () => ({ mode }));

  app.put("/mode", async (request, reply) => {
    const { data, error } = modeSchema.safeParse(request.body);
    if (error) {
      const message = `mode must be one of ${MODES.join(", ")}`;
      return reply.code(400).send({ message, field: "mode" });
    }
    mode = data.mode;
    return { mode };
  });

  return app;
}
