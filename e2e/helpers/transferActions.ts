import type { Page } from "playwright-core";

import { RENDER_DELAY_MS } from "../../apps/mobile/src/utils/waitForRender";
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

/** Makes the third insert of the next transaction hang, so that the progress stays on screen. */
export function pauseInserts(page: Page): Promise<void> {
  return page.evaluate(async () => {
    const { database } = await window.preview.store.getState().runtime.loadContext();
    await database.runTransaction(async (sql) => {
      const run = sql.run.bind(sql);
      let runCount = 0;
      sql.run = (...parameters) =>
        ++runCount === 3 ? new Promise(() => undefined) : run(...parameters);
    });
  });
}

/** Drops the timer that precedes parsing, so that the reading state stays on screen. */
export function pauseReading(page: Page): Promise<void> {
  return page.evaluate((pausedDelay) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply(target, _, parameters) {
        return parameters[1] === pausedDelay ? 0 : Reflect.apply(target, window, parameters);
      },
    });
  }, RENDER_DELAY_MS);
}
