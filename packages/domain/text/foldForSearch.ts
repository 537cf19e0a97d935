import { foldCase } from "./text";

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Characters that Unicode does not decompose, and the apostrophe that phone keyboards type.
const REPLACEMENTS: Record<string, string> = {
  Ø: "O",
  Ł: "L",
  Đ: "D",
  Ð: "D",
  Ħ: "H",
  Æ: "AE",
  Œ: "OE",
  "’": "'",
  "‘": "'",
};
const REPLACED_CHARACTERS = new RegExp(`[${Object.keys(REPLACEMENTS).join("")}]`, "g");

/** Returns a key that ignores case, accents and character width. */
export function foldForSearch(text: string): string {
  return foldCase(text)
    .normalize("NFKD")
    .replace(COMBINING_ACCENTS, "")
    .replace(REPLACED_CHARACTERS, (character) => REPLACEMENTS[character] ?? character);
}

/** Returns the folded words of `query`. A text matches when it contains every one. */
export function listSearchWords(query: string): string[] {
  return foldForSearch(query).split(/\s+/);
}
