import type { Page } from "playwright-core";

type Role = Parameters<Page["getByRole"]>[0];

/** A string `name` must match the whole accessible name. */
export function clickControl(
  page: Page,
  name: string | RegExp,
  role: Role = "button",
): Promise<void> {
  return page.getByRole(role, { name, exact: true }).first().click();
}

export function fillField(page: Page, name: string, text: string): Promise<void> {
  return page
    .getByLabel(name, { exact: true })
    .and(page.locator("input, textarea"))
    .last()
    .fill(text);
}

export function openTab(page: Page, name: string): Promise<void> {
  return clickControl(page, name, "tab");
}

/** Scrolls every visible vertical scroll view of the app by `distance` pixels. */
export function scrollScreen(page: Page, distance: number): Promise<void> {
  return page.evaluate((top) => {
    for (const element of document.querySelectorAll(".phone div")) {
      if (getComputedStyle(element).overflowY === "auto") element.scrollTop += top;
    }
  }, distance);
}

/** Waits until layout, list measurement and fonts have stopped changing the page. */
export async function waitUntilStable(page: Page): Promise<void> {
  await page.evaluate(() => document.fonts.ready);
  let previousMarkup = "";
  for (let attemptCount = 0; attemptCount < 20; attemptCount += 1) {
    const markup = await page.locator(".phone").innerHTML();
    if (markup === previousMarkup) return;
    previousMarkup = markup;
    await page.waitForTimeout(150);
  }
  throw new Error("The page was still changing after 20 attempts");
}
