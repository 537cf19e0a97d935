import { substituteName } from "../text/namePlaceholder";

// "Anna K." at the end of a sentence would otherwise give "Anna K..".
const PLACEHOLDER_BEFORE_FULL_STOP = /(\{name\})\.(?!\.)/gi;

// "{name}, you are great": the following word becomes the start of the sentence.
const PLACEHOLDER_AT_SENTENCE_START = /(^|[.!?] +|\n)\{name\}[,:!.]? *(.?)/giu;

// "Happy birthday, {name}!": the comma or space before it goes too.
const PLACEHOLDER_WITH_SEPARATOR = /,? *\{name\}(?:['’]s)?/gi;

function removePlaceholders(template: string): string {
  const text = template
    .replace(PLACEHOLDER_AT_SENTENCE_START, (_match, prefix: string, nextCharacter: string) =>
      nextCharacter === "{" ? `${prefix}{` : prefix + nextCharacter.toUpperCase(),
    )
    .replace(PLACEHOLDER_WITH_SEPARATOR, "");
  // A removal can join its neighbours into a new placeholder.
  return text === template ? text : removePlaceholders(text);
}

/** Puts `name` into `template`, or words it without a name. The result has no placeholder. */
export function personalizeWish(template: string, name: string): string {
  const trimmedName = name.trim();
  if (trimmedName === "") return removePlaceholders(template);
  const adjustedTemplate = trimmedName.endsWith(".")
    ? template.replace(PLACEHOLDER_BEFORE_FULL_STOP, "$1")
    : template;
  return removePlaceholders(substituteName(adjustedTemplate, trimmedName));
}
