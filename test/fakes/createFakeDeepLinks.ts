import type { DeepLinks } from "@candleday/platform";

import { createEmitter } from "./createEmitter";

export type FakeDeepLinks = DeepLinks & { openUrl: (url: string) => void };

export function createFakeDeepLinks(): FakeDeepLinks {
  const urls = createEmitter<string>();
  return { subscribeToUrls: urls.subscribe, openUrl: urls.emit };
}
