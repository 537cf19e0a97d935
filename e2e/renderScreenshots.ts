// Usage: npm run screenshots [-- <regular expression for scene names>]
import path from "node:path";

import { launchChromium } from "../scripts/launchChromium";
import { waitUntilStable } from "./helpers/actions";
import { DISPLAYS, type Display, openPhone } from "./helpers/openPhone";
import { servePreview } from "./helpers/servePreview";
import { SCENES } from "./scenes";
import type { Scene } from "./scenes/Scene";

const OUTPUT_DIRECTORY = "screenshots";

async function renderScreenshots(namePattern: RegExp): Promise<void> {
  const server = await servePreview();
  const browser = await launchChromium();

  async function renderScene(scene: Scene, display: Display): Promise<void> {
    const { page, problems, close } = await openPhone(browser, server.url, { ...scene, display });
    await scene.navigate?.(page);
    await waitUntilStable(page);
    const filePath = path.join(OUTPUT_DIRECTORY, display.name, `${scene.name}.png`);
    await page.screenshot({ path: filePath });
    console.log([filePath, ...problems].join("\n  "));
    await close();
  }

  try {
    for (const scene of SCENES.filter(({ name }) => namePattern.test(name))) {
      await Promise.all(DISPLAYS.map((display) => renderScene(scene, display)));
    }
  } finally {
    await browser.close();
    await server.close();
  }
}

void renderScreenshots(new RegExp(process.argv[2] ?? ""));
