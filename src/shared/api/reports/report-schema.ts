// The app's form and the server's route share this module. It must import
// nothing but zod, so that the server deploys without the app's dependencies.
import * as z from "zod/mini";

export const REPORT_CATEGORIES = ["bug", "question", "idea"] as const;
export const MIN_DESCRIPTION_LENGTH = 10;
export const MAX_DESCRIPTION_LENGTH = 2000;

const MAX_EMAIL_LENGTH = 254;

/** Lengths count code points, so an emoji is not two characters. */
export const descriptionSchema = z.string().check(
  z.trim(),
  z.refine((text) => [...text].length >= MIN_DESCRIPTION_LENGTH, "tooShort"),
  z.refine((text) => [...text].length <= MAX_DESCRIPTION_LENGTH, "tooLong")
);

export const replyEmailSchema = z.pipe(
  z.string().check(z.trim()),
  z.email().check(z.maxLength(MAX_EMAIL_LENGTH))
);

function createSingleLineSchema(maxLength: number) {
  return z.string().check(z.maxLength(maxLength), z.regex(/^\P{Cc}+$/u));
}

export const reportSchema = z.object({
  id: z.uuid(),
  category: z.enum(REPORT_CATEGORIES),
  description: descriptionSchema,
  replyEmail: z.nullish(replyEmailSchema),
  appVersion: createSingleLineSchema(50),
  platform: createSingleLineSchema(200),
  locale: createSingleLineSchema(35)
});

export type Report = z.infer<typeof reportSchema>;

/** Fits the longest valid report even with every character JSON-escaped. */
export const MAX_REPORT_BODY_BYTES = 32 * 1024;

/** Names the first invalid field of a request body, without quoting its value. */
export function describeValidationError(error: z.core.$ZodError) {
  const field = String(error.issues[0]?.path[0] ?? "body");
  return { message: `${field} is missing or invalid`, field };
}
