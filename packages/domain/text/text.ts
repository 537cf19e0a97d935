/** Returns the stored form of `text`. NUL is removed because SQLite on iOS truncates at it. */
export function normalizeText(text: string): string {
  return text.replaceAll("\0", "").replace(/\r\n?/g, "\n").trim();
}

/** Counts code points, so an emoji outside the Basic Multilingual Plane counts once. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function isWithinLength(text: string, maxLength: number): boolean {
  return text.length <= maxLength || countCharacters(text) <= maxLength;
}

/** Shortens `text` to `maxLength` code points, of which the last is an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  if (isWithinLength(text, maxLength)) return text;
  const prefix = Array.from(text).slice(0, maxLength - 1);
  return `${prefix.join("").trimEnd()}…`;
}

/** Returns a key that is equal for strings that differ only in case, in any script. */
export function foldCase(text: string): string {
  // Upper case is the last step because it maps "ß" to "SS" and both Greek sigmas to "Σ".
  return text.normalize("NFC").toLowerCase().toUpperCase();
}

/** Compares for display order. One shared collator, since creating one is slow on Hermes. */
export const compareText: (left: string, right: string) => number = new Intl.Collator().compare;
