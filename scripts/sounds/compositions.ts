import type { SoundName } from "@candleday/domain/settings/settings";

import { createChirpVoice, createNoteVoice, type Timbre, type Voice } from "./voices";

export type Composition = { durationSeconds: number; voices: Voice[] };

type PartialRow = [frequencyRatio: number, gain: number, decaySeconds: number];
type NoteRow = [startSeconds: number, midiPitch: number, gain: number];
type ChirpRow = [startSeconds: number, seconds: number, fromHz: number, toHz: number, gain: number];

function createTimbre(attackSeconds: number, rows: PartialRow[]): Timbre {
  return {
    attackSeconds,
    partials: rows.map(([frequencyRatio, gain, decaySeconds]) => ({
      frequencyRatio,
      gain,
      decaySeconds,
    })),
  };
}

function createNotes(timbre: Timbre, rows: NoteRow[]): Voice[] {
  return rows.map(([startSeconds, midiPitch, gain]) =>
    createNoteVoice(timbre, { startSeconds, midiPitch, gain }),
  );
}

function createChirps(rows: ChirpRow[]): Voice[] {
  return rows.map(([startSeconds, durationSeconds, startFrequency, endFrequency, gain]) =>
    createChirpVoice({ startSeconds, durationSeconds, startFrequency, endFrequency, gain }),
  );
}

// A metal bar. The slightly detuned second partial makes it shimmer.
const CHIME = createTimbre(0.005, [
  [1, 1, 0.45],
  [1.003, 0.3, 0.55],
  [2, 0.12, 0.25],
  [2.76, 0.14, 0.14],
  [5.4, 0.03, 0.05],
]);

// A wooden bar, whose overtones are tuned to 4 and 10 times the fundamental.
const MARIMBA = createTimbre(0.004, [
  [1, 1, 0.17],
  [4, 0.28, 0.045],
  [10, 0.04, 0.015],
]);

// A string: harmonic partials, of which the higher ones decay sooner.
const HARP = createTimbre(0.006, [
  [1, 1, 0.5],
  [2, 0.5, 0.3],
  [3, 0.22, 0.18],
  [4, 0.1, 0.12],
  [5, 0.05, 0.08],
]);

// A steel tine, clamped at one end.
const MUSIC_BOX = createTimbre(0.003, [
  [1, 1, 0.32],
  [2, 0.08, 0.2],
  [6.27, 0.09, 0.04],
]);

// A bell with a major third, which sounds brighter than the usual minor third.
const BELL = createTimbre(0.004, [
  [0.5, 0.3, 0.9],
  [1, 1, 0.7],
  [1.004, 0.35, 0.7],
  [1.25, 0.3, 0.45],
  [1.5, 0.2, 0.35],
  [2, 0.55, 0.35],
  [3, 0.2, 0.18],
  [4.07, 0.1, 0.1],
]);

/** Melodies stay above 390 Hz, since a phone speaker reproduces little below that. */
export const COMPOSITIONS: Record<SoundName, Composition> = {
  chime: {
    durationSeconds: 2,
    voices: createNotes(CHIME, [
      [0, 79, 0.8],
      [0.16, 83, 0.8],
      [0.32, 86, 1],
    ]),
  },
  marimba: {
    durationSeconds: 1.5,
    voices: createNotes(MARIMBA, [
      [0, 72, 0.9],
      [0.13, 76, 0.8],
      [0.26, 79, 0.9],
      [0.52, 76, 0.7],
      [0.65, 84, 0.9],
      [0.65, 72, 0.35],
    ]),
  },
  harp: {
    durationSeconds: 2.3,
    voices: createNotes(HARP, [
      [0, 69, 0.7],
      [0.08, 71, 0.6],
      [0.16, 73, 0.65],
      [0.24, 76, 0.7],
      [0.32, 78, 0.7],
      [0.41, 81, 0.8],
      [0.51, 85, 0.8],
      [0.66, 88, 0.9],
    ]),
  },
  // The first phrase of "Happy Birthday to You", which is in the public domain.
  music_box: {
    durationSeconds: 2.8,
    voices: createNotes(MUSIC_BOX, [
      [0, 84, 0.8],
      [0.24, 84, 0.6],
      [0.34, 86, 0.9],
      [0.34, 77, 0.35],
      [0.68, 84, 0.9],
      [1.02, 89, 0.9],
      [1.38, 88, 1],
      [1.38, 79, 0.35],
    ]),
  },
  bell: {
    durationSeconds: 2.9,
    voices: createNotes(BELL, [
      [0, 80, 1],
      [0.55, 75, 0.9],
    ]),
  },
  birdsong: {
    durationSeconds: 1.8,
    voices: createChirps([
      [0, 0.14, 1900, 2900, 0.8],
      [0.2, 0.14, 2000, 3100, 0.9],
      [0.48, 0.07, 3300, 2500, 0.6],
      [0.57, 0.07, 3250, 2450, 0.7],
      [0.66, 0.07, 3200, 2400, 0.75],
      [0.75, 0.07, 3150, 2350, 0.7],
      [0.94, 0.16, 2700, 2100, 0.8],
      [1.12, 0.22, 2100, 3000, 0.9],
    ]),
  },
};
