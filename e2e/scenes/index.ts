import type { Scene } from "./Scene";
import { TRANSFER_SCENES } from "./transferScenes";

export const SCENES: Scene[] = [{ name: "events", sampleData: "typical" }, ...TRANSFER_SCENES];
