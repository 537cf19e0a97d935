import type { SoundName } from "@candleday/domain/settings/settings";

export interface SoundPlayer {
  /** Stops the previous sound. Resolves once playback starts; rejects if the file fails to load. */
  play(soundName: SoundName): Promise<void>;
  stop(): void;
}
