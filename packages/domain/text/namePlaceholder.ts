export const NAME_PLACEHOLDER = "{name}";

/** Matches the placeholder in any case, since keyboards capitalize the start of a sentence. */
export const NAME_PLACEHOLDER_PATTERN = /\{name\}/gi;

export function substituteName(template: string, name: string): string {
  // A replacer function keeps "$&" in `name` literal.
  return template.replace(NAME_PLACEHOLDER_PATTERN, () => name);
}
