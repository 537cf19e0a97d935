const EVENT_URL_PATTERN = /^candleday:\/\/\/?event(?:\/([^?#]*?))?\/?(?:[?#].*)?$/is;

export function createEventUrl(eventId: string): string {
  return `candleday://event/${encodeURIComponent(eventId)}`;
}

/**
 * Returns the event id in `url`, or null when `url` is not an event link.
 * A missing or malformed id yields "", which matches no event.
 */
export function parseEventUrl(url: string): string | null {
  const match = EVENT_URL_PATTERN.exec(url);
  if (match === null) return null;
  try {
    return decodeURIComponent(match[1] ?? "");
  } catch {
    return "";
  }
}
