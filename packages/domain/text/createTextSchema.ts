import { z } from "zod";

import { isWithinLength, normalizeText } from "./text";

/** Normalizes a string and reports `tooLongCode` when it exceeds `maxLength` code points. */
export function createTextSchema(maxLength: number, tooLongCode: string): z.ZodString {
  return z
    .string()
    .overwrite(normalizeText)
    .refine((text) => isWithinLength(text, maxLength), tooLongCode);
}
