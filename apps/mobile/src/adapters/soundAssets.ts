import type { SoundName } from "@candleday/domain/settings/settings";

/** Metro asset ids of the files that `npm run generate:sounds` writes. */
export const SOUND_ASSETS: Record<SoundName, number> = {
  chime: require("../../assets/sounds/chime.wav"),
  marimba: require("../../assets/sounds/marimba.wav"),
  harp: require("../../assets/sounds/harp.wav"),
  music_box: require("../../assets/sounds/music_box.wav"),
  bell: require("../../assets/sounds/bell.wav"),
  birdsong: require("../../assets/sounds/birdsong.wav"),
};
