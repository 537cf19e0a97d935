import { ICON_IMAGES } from "./icons/iconImages";
import { launchChromium } from "./launchChromium";

const OUTPUT_DIRECTORY = "apps/mobile/assets/icons";

async function generateIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { name, size, content } of ICON_IMAGES) {
      const path = `${OUTPUT_DIRECTORY}/${name}.png`;
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<body style="margin: 0"><svg display="block" viewBox="0 0 100 100">${content}</svg></body>`,
      );
      await page.screenshot({ path, omitBackground: true });
      console.log(`Wrote ${path}`);
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
