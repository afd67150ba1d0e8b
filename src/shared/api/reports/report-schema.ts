// The app's form and the server's route share this module. It must import
// nothing but zod, so that the server deploys without the app's dependencies.
import { z } from "zod/v3";

export const REPORT_CATEGORIES = ["bug", "question", "idea"] as const;
export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 2000;

const MAX_EMAIL_LENGTH = 254;

/** Lengths count code points, so an emoji is not two characters. */
export const descriptionSchema = z
  .string()
  .trim()
  .refine((text) => [...text].length >= MIN_DESCRIPTION_LENGTH, "tooShort")
  .refine((text) => [...text].length <= MAX_DESCRIPTION_LENGTH, "tooLong");

export const replyEmailSchema = z.string().trim().max(MAX_EMAIL_LENGTH).email();

function createSingleLineSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .regex(/^\P{Cc}+$/u);
}

export const reportSchema = z.object({
  id: z.string().uuid(),
  category: z.enum(REPORT_CATEGORIES),
  description: descriptionSchema,
  replyEmail: replyEmailSchema.nullish(),
  appVersion: createSingleLineSchema(50),
  platform: createSingleLineSchema(200),
  locale: createSingleLineSchema(35)
});

export type Report = z.infer<typeof reportSchema>;

/** Fits the longest valid report even with every character JSON-escaped. */
export const MAX_REPORT_BODY_BYTES = 32 * 1024;

/** Names the first invalid field of a request body, without quoting its value. */
export function describeValidationError(error: z.ZodError) {
  const field = String(error.issues[0]?.path[0] ?? "body");
  return { message: `${field} is missing or invalid`, field };
}
