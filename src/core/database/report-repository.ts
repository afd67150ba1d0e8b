import { upsertRows } from "./bulk";
import type { Queries } from "./database";
import { supportReports } from "./schema";
import type { SupportReport } from "./schema";

export function readReports(queries: Queries): Promise<SupportReport[]> {
  return queries.select().from(supportReports);
}

export async function writeReport(queries: Queries, report: SupportReport) {
  await upsertRows(queries, supportReports, [supportReports.id], [report]);
}
