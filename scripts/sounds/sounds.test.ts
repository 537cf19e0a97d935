import { readdirSync, readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { SOUND_NAMES } from "@candleday/domain/settings/settings";

import { COMPOSITIONS } from "./compositions";
import { measureLoudness } from "./measureLoudness";
import { renderSound } from "./renderSound";
import { SAMPLE_RATE } from "./wav";

const SOUND_DIRECTORY = "apps/mobile/assets/sounds";

function readSound(soundName) {
  const wav = readFileSync(`${SOUND_DIRECTORY}/${soundName}.wav`);
  const samples = new Float64Array(wav.readUInt32LE(40) / 2).map(
    (_, index) => wav.readInt16LE(44 + index * 2) / 32_767,
  );
  return { wav, samples };
}

function getPeak(samples) {
  return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
}

// Eight halved differences form a steep high-pass filter: tones vanish and a step remains.
function measureDiscontinuity(samples) {
  let filtered = samples;
  for (let pass = 0; pass < 8; pass++) {
    const input = filtered;
    filtered = input.slice(1).map((sample, index) => (sample - input[index]) / 2);
  }
  return getPeak(filtered);
}

function getDotProduct(left, right) {
  return left.reduce((sum, sample, index) => sum + sample * (right[index] ?? 0), 0);
}

function getCorrelation(left, right) {
  const normProduct = Math.sqrt(getDotProduct(left, left) * getDotProduct(right, right));
  return Math.abs(getDotProduct(left, right)) / normProduct;
}

test("a full-scale 997 Hz sine measures -3.01 LUFS, as BS.1770 specifies", () => {
  const sine = new Float64Array(SAMPLE_RATE).map((_, index) =>
    Math.sin((2 * Math.PI * 997 * index) / SAMPLE_RATE),
  );
  expect(measureLoudness(sine)).toBeCloseTo(-3.01, 1);
});

test("the directory holds one file for each sound name", () => {
  expect(readdirSync(SOUND_DIRECTORY).sort()).toEqual(
    SOUND_NAMES.map((soundName) => `${soundName}.wav`).sort(),
  );
});

describe.each(SOUND_NAMES)("%s.wav", (soundName) => {
  const { wav, samples } = readSound(soundName);

  test("is mono 16-bit linear PCM", () => {
    expect({
      format: wav.toString("ascii", 8, 12),
      encoding: wav.readUInt16LE(20),
      channelCount: wav.readUInt16LE(22),
      bitDepth: wav.readUInt16LE(34),
    }).toEqual({ format: "WAVE", encoding: 1, channelCount: 1, bitDepth: 16 });
  });

  test("lasts 1 to 3 seconds", () => {
    const durationSeconds = samples.length / wav.readUInt32LE(24);
    expect(durationSeconds).toBeGreaterThanOrEqual(1);
    expect(durationSeconds).toBeLessThanOrEqual(3);
  });

  test("has the common loudness of -13 LUFS", () => {
    expect(measureLoudness(samples)).toBeCloseTo(-13, 1);
  });

  test("peaks below -1 dBFS", () => {
    expect(20 * Math.log10(getPeak(samples))).toBeLessThan(-1);
  });

  test("has no click, including at its start and end", () => {
    const silence = new Array(16).fill(0);
    const paddedSamples = Float64Array.from([...silence, ...samples, ...silence]);
    expect(measureDiscontinuity(paddedSamples)).toBeLessThan(0.001);
  });

  test("is uncorrelated with the other sounds", () => {
    for (const otherName of SOUND_NAMES.filter((name) => name !== soundName)) {
      expect(getCorrelation(samples, readSound(otherName).samples)).toBeLessThan(0.3);
    }
  });

  test("matches the generator's output to within one quantization step", () => {
    const expected = renderSound(COMPOSITIONS[soundName]);
    expect(samples).toHaveLength(expected.length);
    expect(getPeak(samples.map((sample, index) => sample - expected[index]))).toBeLessThan(
      1 / 32_767,
    );
  });
});
