import type { Unsubscribe } from "./Unsubscribe";

export interface DeepLinks {
  /** Reports each opened URL once, starting with the one that launched the app. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
}
