import { createTextSchema } from "../text/createTextSchema";

export const WISH_OCCASIONS = ["birthday", "anniversary", "general"] as const;
export type WishOccasion = (typeof WISH_OCCASIONS)[number];

export type Wish = { id: string; occasion: WishOccasion; text: string; builtIn: boolean };

export const MAX_WISH_LENGTH = 300;

export type WishErrorCode = "wishMissing" | "wishTooLong";

export const wishTextSchema = createTextSchema(MAX_WISH_LENGTH, "wishTooLong").min(
  1,
  "wishMissing",
);
