import type { Browser, Page } from "playwright-core";

import type { FontScale } from "@candleday/domain/settings/settings";

import type {} from "../../dev/createPreview";
import type { SampleDataName } from "../../dev/sampleData/sampleDataSets";

export type Display = {
  name: string;
  viewport: { width: number; height: number };
  colorScheme: "light" | "dark";
  fontScale: FontScale;
};

const PHONE_VIEWPORT = { width: 390, height: 844 };

export const LIGHT_DISPLAY: Display = {
  name: "light",
  viewport: PHONE_VIEWPORT,
  colorScheme: "light",
  fontScale: "m",
};
export const DARK_DISPLAY: Display = { ...LIGHT_DISPLAY, name: "dark", colorScheme: "dark" };
export const SMALL_XL_DISPLAY: Display = {
  name: "small-xl",
  viewport: { width: 320, height: 568 },
  colorScheme: "light",
  fontScale: "xl",
};
export const DISPLAYS = [LIGHT_DISPLAY, DARK_DISPLAY, SMALL_XL_DISPLAY];

export type PhoneState = {
  sampleData?: SampleDataName;
  isFirstLaunch?: boolean;
  /** "YYYY-MM-DDTHH:mm". */
  now?: string;
};

export type Phone = {
  page: Page;
  /** Console errors, uncaught errors and requests to other hosts since the last `installApp`. */
  problems: string[];
  /** Erases all storage, then launches the app in `state`. */
  installApp: (state?: PhoneState) => Promise<void>;
};

function collectProblems(page: Page, previewUrl: string): string[] {
  const problems: string[] = [];
  page.on("pageerror", (error) => problems.push(`Uncaught error: ${error.message}`));
  page.on("console", (message) => {
    if (message.type() === "error") problems.push(`Console error: ${message.text()}`);
  });
  page.context().on("request", (request) => {
    const { protocol, host } = new URL(request.url());
    const isExternal = protocol.startsWith("http") && host !== new URL(previewUrl).host;
    if (isExternal) problems.push(`Request to another host: ${request.url()}`);
  });
  return problems;
}

/** Opens a browser profile that stands for one phone. Reuse it: a new profile takes a second. */
export async function openPhone(
  browser: Browser,
  previewUrl: string,
  display: Display = LIGHT_DISPLAY,
): Promise<Phone> {
  const context = await browser.newContext({
    viewport: display.viewport,
    colorScheme: display.colorScheme,
    deviceScaleFactor: 2,
    locale: "en-GB",
    timezoneId: "Europe/London",
    reducedMotion: "reduce",
  });
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const problems = collectProblems(page, previewUrl);

  async function installApp({
    now = "2027-03-14T08:00",
    sampleData,
    isFirstLaunch,
  }: PhoneState = {}): Promise<void> {
    await page.goto("about:blank");
    const { origin } = new URL(previewUrl);
    await devTools.send("Storage.clearDataForOrigin", {
      origin,
      storageTypes: "local_storage,file_systems",
    });
    problems.length = 0;
    await page.goto(previewUrl);
    await page.getByRole("button", { name: "Add manually" }).waitFor();
    await page.evaluate(
      async (state) => {
        const { preview } = window;
        preview.standIns.clock.setLocalTime(state.now);
        preview.standIns.device.enterForeground();
        await preview.updateSettings({ fontScale: state.fontScale });
        if (!state.isFirstLaunch) await preview.completeOnboarding();
        if (state.sampleData) await preview.loadSampleData(state.sampleData);
        await preview.relaunchApp();
      },
      { now, sampleData, isFirstLaunch, fontScale: display.fontScale },
    );
    await page.getByRole("heading", { name: isFirstLaunch ? "Candleday" : "Events" }).waitFor();
  }

  return { page, problems, installApp };
}
