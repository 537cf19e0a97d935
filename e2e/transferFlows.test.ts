import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { clickControl } from "./helpers/actions";
import { LIGHT_DISPLAY } from "./helpers/openPhone";
import { setUpPhone } from "./helpers/setUpPhone";
import { importFile, openDataRow, waitForText } from "./helpers/transferActions";

const phone = setUpPhone({ ...LIGHT_DISPLAY, viewport: { width: 1200, height: 900 } });

function readTitles(page) {
  return page.evaluate(async () => {
    const { dataStore } = await window.preview.store.getState().runtime.loadContext();
    return dataStore.getState().events.map(({ title }) => title);
  });
}

test("a downloaded CSV file restores the events on another phone", async () => {
  const { page } = phone;
  await phone.installApp({ sampleData: "typical" });
  const expected = await readTitles(page);
  const download = page.waitForEvent("download");
  await openDataRow(page, "Export CSV");
  const contents = readFileSync(await (await download).path());

  await phone.installApp();
  await importFile(page, "dates.csv", contents);
  await clickControl(page, `Import ${expected.length} events`);
  await waitForText(page, "added, 0 skipped");
  expect(await readTitles(page)).toEqual(expected);
});

test("the iCloud backup outlives a fresh install", async () => {
  const { page } = phone;
  await phone.installApp({ sampleData: "typical" });
  const expected = await readTitles(page);
  await openDataRow(page, /^Export to iCloud/);
  await clickControl(page, "OK");

  await clickControl(page, "Fresh install");
  for (const name of ["Restore from a backup", /^From iCloud/, "Restore"])
    await clickControl(page, name);
  await waitForText(page, "events restored");
  expect(await readTitles(page)).toEqual(expected);
});

test("the search field keeps its focus while 5,000 contacts are narrowed to none", async () => {
  const { page } = phone;
  await phone.installApp();
  await clickControl(page, "5,000 contacts");
  await openDataRow(page, "Import from contacts");
  const searchField = page.getByLabel("Search contacts");
  await searchField.click();
  await page.keyboard.type("adaxyz", { delay: 50 });
  await waitForText(page, "Nothing found");
  await page.keyboard.type("!");
  expect(await searchField.inputValue()).toBe("adaxyz!");
});
