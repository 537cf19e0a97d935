// Both functions match every well-formed quoted cell in order to step over the text inside it. The
// bounds on repetition keep the regular expressions within their stack.
const QUOTED_CELL = '"[^"]*(?:""[^"]*){0,9999}"';

/** papaparse recognizes a quoted cell only when the quote directly follows the delimiter. */
export function removeSpacesBeforeQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const boundary = `[${delimiter}\\n]`;
  const quotedCell = new RegExp(`(^|${boundary}) *(${QUOTED_CELL})(?= *${boundary})`, "g");
  return text.replace(quotedCell, "$1$2");
}

/**
 * Quotes each unquoted cell that starts with a quotation, as in `"Dune" is her favourite`. Its
 * quotes must pair up within the line, so an unclosed quote remains an error.
 */
export function escapeLiteralQuotes(text: string, delimiter: string): string {
  const boundary = `[${delimiter}\\n]`;
  const plain = `[^"${delimiter}\\n]`;
  const literalCell = `"[^"\\n]*[^" ${delimiter}\\n]"${plain}+(?:"${plain}*"${plain}*){0,99}`;
  const cell = new RegExp(
    `(^|${boundary})(?:${QUOTED_CELL}(?= *${boundary})|(${literalCell})(?=${boundary}))`,
    "g",
  );
  return text.replace(cell, (match, prefix: string, literalText?: string) =>
    literalText ? `${prefix}"${literalText.replaceAll('"', '""')}"` : match,
  );
}
