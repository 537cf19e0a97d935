import type { Browser } from "playwright-core";
import { afterAll, afterEach, beforeAll, expect, inject } from "vitest";

import { launchChromium } from "../../scripts/launchChromium";
import { openPhone } from "./openPhone";

/** Opens one phone for the enclosing suite, and fails each test that causes a problem on it. */
export function setUpPhone(display) {
  const phone = {};
  let browser: Browser;
  beforeAll(async () => {
    browser = await launchChromium();
    Object.assign(phone, await openPhone(browser, inject("previewUrl"), display));
  });
  afterEach(() => expect(phone.problems).toEqual([]));
  afterAll(() => browser.close());
  return phone;
}
