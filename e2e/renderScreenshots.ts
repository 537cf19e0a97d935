// Usage: npm run screenshots [-- <regular expression for scene names>]
import path from "node:path";

import { launchChromium } from "../scripts/launchChromium";
import { DISPLAYS, type Display, openPhone } from "./helpers/openPhone";
import { servePreview } from "./helpers/servePreview";
import { showScene } from "./helpers/showScene";
import { SCENES } from "./scenes";

const OUTPUT_DIRECTORY = "screenshots";

async function renderScreenshots(namePattern: RegExp): Promise<void> {
  const server = await servePreview();
  const browser = await launchChromium();

  async function renderDisplay(display: Display): Promise<void> {
    const phone = await openPhone(browser, server.url, display);
    for (const scene of SCENES.filter(({ name }) => namePattern.test(name))) {
      await showScene(phone, scene);
      const filePath = path.join(OUTPUT_DIRECTORY, display.name, `${scene.name}.png`);
      await phone.page.screenshot({ path: filePath });
      console.log([filePath, ...new Set(phone.problems)].join(" | "));
    }
  }

  try {
    await Promise.all(DISPLAYS.map(renderDisplay));
  } finally {
    await browser.close();
    await server.close();
  }
}

void renderScreenshots(new RegExp(process.argv[2] ?? ""));
