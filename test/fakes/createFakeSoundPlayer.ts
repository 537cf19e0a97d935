import type { SoundName } from "@candleday/domain/settings/settings";
import type { SoundPlayer } from "@candleday/platform";

export type FakeSoundPlayer = SoundPlayer & { getPlayingSound: () => SoundName | null };

export function createFakeSoundPlayer(): FakeSoundPlayer {
  let playingSound: SoundName | null = null;
  return {
    async play(soundName) {
      playingSound = soundName;
    },
    stop() {
      playingSound = null;
    },
    getPlayingSound: () => playingSound,
  };
}
