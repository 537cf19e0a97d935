const FIRST_LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Returns the initials of the first and last word that has one, or "" when no word does. */
export function getInitials(name: string): string {
  const [first = "", ...others] = name
    .normalize("NFC")
    .split(/\s+/)
    .flatMap((word) => FIRST_LETTER_OR_DIGIT.exec(word)?.[0] ?? []);
  return `${first}${others.at(-1) ?? ""}`.toUpperCase();
}
