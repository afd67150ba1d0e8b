import { z } from "zod/v3";
import { countCharacters } from "./text";

export type TextError = "empty" | "tooLong";

/** A required text of at most `maxLength` characters after trimming. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .refine((text) => !isBlank(text), "empty")
    .refine((text) => countCharacters(text) <= maxLength, "tooLong");
}

/** The code of the first rule of `schema` that `text` breaks. */
export function getTextError<Code extends string = TextError>(
  schema: z.ZodType,
  text: string
) {
  return schema.safeParse(text).error?.issues[0]?.message as Code | undefined;
}

/** Whether `text` has only white space and invisible characters. */
export function isBlank(text: string) {
  return !/[^\s\p{Cf}\p{Cc}]/u.test(text);
}

export function collapseWhitespace(text: string) {
  return text.replace(/\s+/g, " ").trim();
}
