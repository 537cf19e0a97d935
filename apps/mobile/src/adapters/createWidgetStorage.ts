import type { WidgetStorage } from "@candleday/platform";

/** Android has no widget. On iOS, Metro resolves createWidgetStorage.ios.ts instead. */
export function createWidgetStorage(_appGroup: string): WidgetStorage | null {
  return null;
}
