import { eq } from "drizzle-orm";
import { upsertRows } from "./bulk";
import type { Queries } from "./database";
import { templates } from "./schema";
import type { Template } from "./schema";

export function readTemplates(queries: Queries): Promise<Template[]> {
  return queries.select().from(templates);
}

export async function writeTemplate(queries: Queries, template: Template) {
  await upsertRows(queries, templates, [templates.id], [template]);
}

export async function deleteTemplateRow(queries: Queries, templateId: string) {
  await queries.delete(templates).where(eq(templates.id, templateId));
}
