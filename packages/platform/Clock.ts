export interface Clock {
  /** Epoch milliseconds. */
  getTimestamp(): number;
  /** An IANA zone id, which can change while the app runs. */
  getTimeZone(): string;
}
