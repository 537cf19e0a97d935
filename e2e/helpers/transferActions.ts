import type { Page } from "playwright-core";

import { clickControl, openTab } from "./actions";

export async function openDataRow(page: Page, name: string | RegExp): Promise<void> {
  await openTab(page, "Settings");
  await clickControl(page, name);
}

/** Chooses a file in the browser's real file picker. */
export async function importFile(
  page: Page,
  name: string,
  contents: string | Buffer,
): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await openDataRow(page, "Import a file");
  await (await fileChooser).setFiles({
    name,
    mimeType: "text/plain",
    buffer: Buffer.from(contents),
  });
}

export function waitForText(page: Page, text: string | RegExp): Promise<void> {
  return page.locator(".phone").getByText(text).first().waitFor();
}
