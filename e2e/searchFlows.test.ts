import { beforeEach, expect, test } from "vitest";

import { clickControl, fillField, openTab, scrollScreen, waitUntilStable } from "./helpers/actions";
import { LIGHT_DISPLAY } from "./helpers/openPhone";
import { setUpPhone } from "./helpers/setUpPhone";

const SEARCH_LABEL = "Search names, notes and tags";
const ROW_LABEL = /, (Today|in \d+ days?)/;

const phone = setUpPhone(LIGHT_DISPLAY);

beforeEach(() => phone.installApp({ sampleData: "large" }));

async function waitForTrailingResults() {
  // The page is stable during the debounce, so that delay must pass first.
  await phone.page.waitForTimeout(300);
  await waitUntilStable(phone.page);
}

async function searchEvents(query) {
  await fillField(phone.page, SEARCH_LABEL, query);
  await waitForTrailingResults();
}

async function scrollList(distance) {
  await scrollScreen(phone.page, distance);
  await waitUntilStable(phone.page);
}

/** Returns the labels of the rows within the viewport, from top to bottom. */
function listVisibleLabels() {
  return phone.page.getByRole("button", { name: ROW_LABEL }).evaluateAll((rows) =>
    rows
      .map((row) => ({ label: row.ariaLabel, top: row.getBoundingClientRect().top }))
      .filter(({ top }) => top >= 0 && top < innerHeight)
      .sort((left, right) => left.top - right.top)
      .map(({ label }) => label),
  );
}

test("clearing a search returns to the same scroll offset", async () => {
  await scrollList(3000);
  const expectedLabels = await listVisibleLabels();
  await searchEvents("marsh");
  await clickControl(phone.page, "Clear text");
  await waitUntilStable(phone.page);
  expect(await listVisibleLabels()).toEqual(expectedLabels);
});

test("a new query scrolls the results to the top", async () => {
  await searchEvents("marsh");
  const [expectedLabel] = await listVisibleLabels();
  await searchEvents("mars");
  await scrollList(3000);
  await searchEvents("marsh");
  expect((await listVisibleLabels())[0]).toBe(expectedLabel);
});

test("a scroll during the debounce ends at the top of the new results", async () => {
  const { page } = phone;
  await searchEvents("marsh");
  const expectedLabels = await listVisibleLabels();
  await searchEvents("a");
  await page.clock.install();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await fillField(page, SEARCH_LABEL, "marsh");
  await scrollScreen(page, 3000);
  await page.clock.resume();
  await waitForTrailingResults();
  expect(await listVisibleLabels()).toEqual(expectedLabels);
});

test("rows of the previous query are out of view until the trailing results render", async () => {
  const { page } = phone;
  await searchEvents("marsh");
  await page.clock.install();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 60_000));
  await fillField(page, SEARCH_LABEL, "marsh 1923");
  const labels = await listVisibleLabels();
  await page.clock.resume();
  expect(labels).toEqual([expect.stringContaining("Marsh 1923")]);
});

test("a press on the tab during a search leaves the covered list's scroll offset", async () => {
  await scrollList(3000);
  const expectedLabels = await listVisibleLabels();
  await searchEvents("marsh");
  await openTab(phone.page, "Events");
  await searchEvents("");
  expect(await listVisibleLabels()).toEqual(expectedLabels);
});

test("fast typing ends with the same results as a pasted query", async () => {
  await searchEvents("marsh 1");
  const expectedLabels = await listVisibleLabels();
  await searchEvents("");
  await phone.page.keyboard.type("marsh 1", { delay: 40 });
  await waitForTrailingResults();
  expect(await listVisibleLabels()).toEqual(expectedLabels);
});

test("typing into scrolled results keeps the focus", async () => {
  const { page } = phone;
  await searchEvents("mar");
  await scrollList(3000);
  await page.getByRole("searchbox").click();
  await page.keyboard.type("sh 12", { delay: 150 });
  expect(await page.getByRole("searchbox").inputValue()).toBe("marsh 12");
});

test("no row is mounted twice after scrolled results are replaced", async () => {
  const { page } = phone;
  await phone.installApp({ sampleData: "medium" });
  await searchEvents("ada");
  await scrollList(3000);
  await searchEvents("ada c");
  await searchEvents("novak");
  const labels = await page
    .getByRole("button", { name: ROW_LABEL })
    .evaluateAll((rows) => rows.map((row) => row.ariaLabel));
  expect(labels).toEqual([...new Set(labels)]);
});

test("a row opens while the empty search field has focus", async () => {
  const { page } = phone;
  await page.getByRole("searchbox").focus();
  await clickControl(page, ROW_LABEL);
  await expect.poll(() => page.getByRole("button", { name: "Edit" }).isVisible()).toBe(true);
});

test("fewer than 40 rows are mounted while scrolled results cover a scrolled list", async () => {
  await scrollList(3000);
  await searchEvents("marsh");
  await phone.page.getByRole("searchbox").blur();
  await scrollList(3000);
  expect(await phone.page.getByLabel(ROW_LABEL).count()).toBeLessThan(40);
});
