import { z } from "zod/v3";
import { createTextSchema } from "shared/utils/text-schema";

export const MAX_TITLE_LENGTH = 40;
export const MAX_BODY_LENGTH = 1000;

export const templateSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH),
  body: createTextSchema(MAX_BODY_LENGTH)
});

export type TemplateValues = z.infer<typeof templateSchema>;
