import { mkdirSync, writeFileSync } from "node:fs";

import { SOUND_NAMES } from "@candleday/domain/settings/settings";

import { COMPOSITIONS } from "./sounds/compositions";
import { renderSound } from "./sounds/renderSound";
import { encodeWav } from "./sounds/wav";

const OUTPUT_DIRECTORY = "apps/mobile/assets/sounds";

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
for (const soundName of SOUND_NAMES) {
  const path = `${OUTPUT_DIRECTORY}/${soundName}.wav`;
  writeFileSync(path, encodeWav(renderSound(COMPOSITIONS[soundName])));
  console.log(`Wrote ${path}`);
}
