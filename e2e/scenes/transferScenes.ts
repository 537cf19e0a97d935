import type { Scene } from "./Scene";

export const TRANSFER_SCENES: Scene[] = [];
