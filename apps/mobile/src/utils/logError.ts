/** Logs a failure that the caller has handled. The log stays on the device. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
