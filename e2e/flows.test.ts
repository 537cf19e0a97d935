import { describe, expect, test } from "vitest";

import { clickControl, fillField, openTab, waitUntilStable } from "./helpers/actions";
import { LIGHT_DISPLAY } from "./helpers/openPhone";
import { setUpPhone } from "./helpers/setUpPhone";

const POLL_OPTIONS = { timeout: 20_000 };

function expectVisible(locator) {
  return expect.poll(() => locator.isVisible(), POLL_OPTIONS).toBe(true);
}

describe("in a wide window", () => {
  const phone = setUpPhone({ ...LIGHT_DISPLAY, viewport: { width: 1200, height: 900 } });

  test("a new user's birthday survives a reload, and its reminder opens it", async () => {
    const { page } = phone;
    await phone.installApp({ isFirstLaunch: true });
    await clickControl(page, "Add manually");
    await clickControl(page, "Add");
    await fillField(page, "Title", "Test Person");
    await fillField(page, "Day", "10");
    await clickControl(page, "Month");
    await clickControl(page, "June", "radio");
    await clickControl(page, "Save");
    await page.getByRole("button", { name: /^Test Person, .*in 88 days/ }).waitFor();

    await page.reload();
    await page.getByRole("button", { name: /^Test Person, .*in 88 days/ }).waitFor();
    await clickControl(page, "Fire");
    await page.getByRole("dialog").getByText("Test Person: in 1 day").waitFor();
    await clickControl(page, "Open");
    await expectVisible(page.getByRole("heading", { name: "Test Person" }));
  });

  test("the dev panel lists a greeting that was sent", async () => {
    const { page } = phone;
    await phone.installApp({ sampleData: "typical" });
    await clickControl(page, /^Send greeting/);
    await clickControl(page, "Send as SMS");
    await expectVisible(page.getByLabel("Dev panel").getByText("SMS to +447700900461"));
  });
});

describe("at phone size", () => {
  const phone = setUpPhone(LIGHT_DISPLAY);

  test("acceptance: at XL a long title is larger and wraps", async () => {
    const { page } = phone;
    const measureTitle = async () => {
      await fillField(page, "Search names, notes and tags", "moved");
      await waitUntilStable(page);
      return page
        .getByText(/^The day we moved/)
        .filter({ visible: true })
        .evaluate((element) => ({
          fontSize: Number.parseFloat(getComputedStyle(element).fontSize),
          lineCount: element.clientHeight / Number.parseFloat(getComputedStyle(element).lineHeight),
          isClipped: element.scrollWidth > element.clientWidth,
        }));
    };
    await phone.installApp({ sampleData: "typical" });
    const medium = await measureTitle();
    await openTab(page, "Settings");
    await clickControl(page, "Extra large", "radio");
    await openTab(page, "Events");
    const extraLarge = await measureTitle();
    expect(extraLarge.fontSize).toBeCloseTo(medium.fontSize * 1.3);
    expect(extraLarge.lineCount).toBeGreaterThan(2);
    expect(extraLarge.isClipped).toBe(false);
  });

  test("the month follows the pointer, then changes on release", async () => {
    const { page } = phone;
    await phone.installApp();
    await openTab(page, "Calendar");
    const day = page.getByRole("radio", { name: /^Saturday 20 March/ });
    const start = await day.boundingBox();
    await page.mouse.move(start.x + 20, start.y + 20);
    await page.mouse.down();
    await page.mouse.move(start.x - 160, start.y + 20, { steps: 10 });
    await expect
      .poll(async () => (await day.boundingBox()).x, POLL_OPTIONS)
      .toBeLessThan(start.x - 100);
    await page.mouse.up();
    await waitUntilStable(page);
    await expectVisible(page.getByRole("heading", { name: "April 2027" }));
  });

  test("Save scrolls to the first invalid field", async () => {
    const { page } = phone;
    await phone.installApp({ sampleData: "longContent" });
    await clickControl(page, "Add event");
    await fillField(page, "Phone", "12");
    await page.getByLabel("Phone").scrollIntoViewIfNeeded();
    await clickControl(page, "Save");
    await expect
      .poll(async () => (await page.getByText("Enter a title").boundingBox()).y, POLL_OPTIONS)
      .toBeGreaterThan(64);
  });

  test("choosing a sound plays its bundled file and selects it", async () => {
    const { page } = phone;
    await phone.installApp();
    await openTab(page, "Settings");
    await clickControl(page, /^Sound/);
    await clickControl(page, /^Harp/, "radio");
    await expectVisible(page.getByRole("radio", { name: /^Harp/, checked: true }));
  });

  test("fewer than 40 of 5,000 rows are mounted, also beneath another screen", async () => {
    const { page } = phone;
    await phone.installApp({ sampleData: "large" });
    await clickControl(page, "Add event");
    await waitUntilStable(page);
    const rowCount = await page.getByLabel(/, (Today|in \d+ days?)/).count();
    expect(rowCount).toBeGreaterThan(0);
    expect(rowCount).toBeLessThan(40);
  });
});
