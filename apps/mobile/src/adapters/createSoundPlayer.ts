import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import type { SoundName } from "@candleday/domain/settings/settings";
import type { SoundPlayer } from "@candleday/platform";

import { SOUND_ASSETS } from "./soundAssets";

export function createSoundPlayer(): SoundPlayer {
  let stopPlayback: (() => void) | null = null;
  let latestRequestId = 0;

  function startPlayback(soundName: SoundName): Promise<void> {
    return new Promise((resolve, reject) => {
      const player = createAudioPlayer(SOUND_ASSETS[soundName]);
      // The library does not throw for a bad file; the result of loading arrives as a status.
      const subscription = player.addListener("playbackStatusUpdate", ({ error, isLoaded }) => {
        if (error) {
          reject(new Error(`Failed to load sound "${soundName}": ${error}`));
        } else if (isLoaded) {
          subscription.remove();
          player.play();
          resolve();
        }
      });
      stopPlayback = () => {
        subscription.remove();
        player.pause();
        player.release();
        // A released player sends no more updates, so a pending `play` would never settle.
        resolve();
      };
    });
  }

  function stop(): void {
    latestRequestId += 1;
    stopPlayback?.();
    stopPlayback = null;
  }

  return {
    async play(soundName) {
      stop();
      const requestId = latestRequestId;
      // The native default on iOS is to be mute when the ring switch is off.
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: "mixWithOthers" });
      if (requestId === latestRequestId) await startPlayback(soundName);
    },
    stop,
  };
}
