import { beforeEach, expect, test, vi } from "vitest";

import { createDeepLinks } from "./createDeepLinks";

const linking = vi.hoisted(() => ({ lastUrl: null, listeners: new Set() }));

vi.mock("expo-linking", () => ({
  addEventListener(_type, listener) {
    linking.listeners.add(listener);
    return { remove: () => linking.listeners.delete(listener) };
  },
  getLinkingURL: () => linking.lastUrl,
  clearInitialURL() {
    linking.lastUrl = null;
  },
}));

const URL = "candleday://event/a";

/** Like the native module, stores the URL and then emits it. */
function openUrl(url) {
  linking.lastUrl = url;
  for (const listener of linking.listeners) listener({ url });
}

function collectUrls() {
  const urls = [];
  return { urls, unsubscribe: createDeepLinks().subscribeToUrls((url) => urls.push(url)) };
}

beforeEach(() => {
  linking.lastUrl = null;
  linking.listeners.clear();
});

test("the URL that launched the app is reported on subscription", () => {
  openUrl(URL);
  expect(collectUrls().urls).toEqual([URL]);
});

test("a URL opened twice while the app runs is reported twice", () => {
  const { urls } = collectUrls();
  openUrl(URL);
  openUrl(URL);
  expect(urls).toEqual([URL, URL]);
});

test("a reported URL is not reported to a later subscriber", () => {
  collectUrls();
  openUrl(URL);
  expect(collectUrls().urls).toEqual([]);
});

test("nothing is reported after unsubscribing", () => {
  const { urls, unsubscribe } = collectUrls();
  unsubscribe();
  openUrl(URL);
  expect(urls).toEqual([]);
});
