import type { FastifyInstance } from "fastify";
import { describeValidationError, type Report, reportSchema } from "../report";

/** Resolves after the report is committed. */
export type SaveReport = (report: Report) => Promise<void>;

export function registerReportsRoute(
  app: FastifyInstance,
  saveReport: SaveReport
): void {
  app.post("/reports", async (request, reply) => {
    const { data: report, error } = reportSchema.safeParse(request.body);
    if (error) {
      const body = describeValidationError(error);
      request.log.info(
        { statusCode: 400, field: body.field },
        "Request rejected"
      );
      return reply.code(400).send(body);
    }

    try {
      await saveReport(report);
    } catch (err) {
      request.log.error({ err, reportId: report.id }, "Report not stored");
      return reply.code(503).send({ message: "The database is unavailable" });
    }

    request.log.info({ reportId: report.id }, "Report stored");
    return { id: report.id };
  });
}
