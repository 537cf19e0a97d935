export interface WidgetStorage {
  /** Stores the payload in the app group and requests a widget reload. */
  writePayload(json: string): void;
}
