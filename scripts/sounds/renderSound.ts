import type { Composition } from "./compositions";
import { measureLoudness } from "./measureLoudness";
import { getFadeGain } from "./voices";
import { SAMPLE_RATE } from "./wav";

const TARGET_LUFS = -13;
const FADE_OUT_SECONDS = 0.4;

// Delays in samples. They are prime, so that the echoes do not reinforce one pitch.
const REVERB_DELAYS = [1427, 1783, 1973, 2099];
const REVERB_FEEDBACK = 0.68;
const REVERB_GAIN = 0.04;

/** Adds the sound of a small room, using parallel feedback comb filters. */
function addReverb(samples: Float64Array): Float64Array {
  const output = samples.slice();
  for (const delay of REVERB_DELAYS) {
    const delayLine = new Float64Array(delay);
    for (const [index, sample] of samples.entries()) {
      const echo = delayLine[index % delay] ?? 0;
      delayLine[index % delay] = sample + echo * REVERB_FEEDBACK;
      output[index] = (output[index] ?? 0) + echo * REVERB_GAIN;
    }
  }
  return output;
}

function applyFadeOut(samples: Float64Array): Float64Array {
  const fadeLength = FADE_OUT_SECONDS * SAMPLE_RATE;
  return samples.map(
    (sample, index) => sample * getFadeGain((samples.length - 1 - index) / fadeLength),
  );
}

function normalizeLoudness(samples: Float64Array): Float64Array {
  const gain = 10 ** ((TARGET_LUFS - measureLoudness(samples)) / 20);
  return samples.map((sample) => sample * gain);
}

export function renderSound({ durationSeconds, voices }: Composition): Float64Array {
  const samples = new Float64Array(Math.round(durationSeconds * SAMPLE_RATE)).map((_, index) =>
    voices.reduce((sum, voice) => sum + voice(index / SAMPLE_RATE), 0),
  );
  return normalizeLoudness(applyFadeOut(addReverb(samples)));
}
