import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";

import type { DeepLinks } from "@candleday/platform";

export function createDeepLinks(): DeepLinks {
  return {
    subscribeToUrls(listener) {
      function reportUrl(url: string): void {
        // The library keeps the last URL, which a later subscriber would report again.
        clearInitialURL();
        listener(url);
      }

      const subscription = addEventListener("url", ({ url }) => reportUrl(url));
      const launchUrl = getLinkingURL();
      if (launchUrl) reportUrl(launchUrl);
      return () => subscription.remove();
    },
  };
}
