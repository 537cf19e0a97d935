import { SAMPLE_RATE } from "./wav";

type Biquad = { b0: number; b1: number; b2: number; a1: number; a2: number };

// The K-weighting filters of ITU-R BS.1770 at 48 kHz.
const HIGH_SHELF: Biquad = {
  b0: 1.53512485958697,
  b1: -2.69169618940638,
  b2: 1.19839281085285,
  a1: -1.69065929318241,
  a2: 0.73248077421585,
};
const HIGH_PASS: Biquad = { b0: 1, b1: -2, b2: 1, a1: -1.99004745483398, a2: 0.99007225036621 };

const WINDOW_LENGTH = 0.4 * SAMPLE_RATE;
const HOP_LENGTH = 0.01 * SAMPLE_RATE;

function applyBiquad(samples: Float64Array, { b0, b1, b2, a1, a2 }: Biquad): Float64Array {
  let firstState = 0;
  let secondState = 0;
  return samples.map((input) => {
    const output = b0 * input + firstState;
    firstState = b1 * input - a1 * output + secondState;
    secondState = b2 * input - a2 * output;
    return output;
  });
}

/** Returns the maximum momentary loudness in LUFS, which suits short, decaying sounds. */
export function measureLoudness(samples: Float64Array): number {
  const weightedSamples = applyBiquad(applyBiquad(samples, HIGH_SHELF), HIGH_PASS);
  let maxEnergy = 0;
  for (let start = 0; start + WINDOW_LENGTH <= samples.length; start += HOP_LENGTH) {
    const energy = weightedSamples
      .subarray(start, start + WINDOW_LENGTH)
      .reduce((sum, sample) => sum + sample * sample, 0);
    maxEnergy = Math.max(maxEnergy, energy);
  }
  return -0.691 + 10 * Math.log10(maxEnergy / WINDOW_LENGTH);
}
