import { openURL } from "expo-linking";
import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { sendSMSAsync } from "expo-sms";
import { Platform, Share } from "react-native";

import type { Messenger } from "@candleday/platform";

/** `openApp` rejects when no installed app handles the request. */
async function tryOpenApp(openApp: () => Promise<unknown>): Promise<boolean> {
  try {
    await openApp();
    return true;
  } catch {
    return false;
  }
}

export function createMessenger(): Messenger {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    openSms: (phone, text) =>
      tryOpenApp(() =>
        // Android's SMS apps cut a URL's body at "&" even when it is percent-encoded.
        // expo-sms passes the text as an intent extra, which nothing decodes.
        Platform.OS === "android"
          ? sendSMSAsync(phone, text)
          : openURL(`sms:${phone}&body=${encodeURIComponent(text)}`),
      ),
    async composeMail(recipient, subject) {
      // On iOS the composer needs an Apple Mail account; other mail apps handle `mailto:`.
      const hasComposer = await isAvailableAsync();
      return tryOpenApp(() =>
        hasComposer
          ? composeAsync({ recipients: [recipient], subject })
          : openURL(`mailto:${recipient}?subject=${encodeURIComponent(subject)}`),
      );
    },
  };
}
