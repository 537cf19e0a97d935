export const SAMPLE_RATE = 48_000;

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_SAMPLE = 2;
const MAX_SAMPLE_VALUE = 32_767;

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM, which iOS and Android accept for alerts. */
export function encodeWav(samples: Float64Array): Buffer {
  const dataByteCount = samples.length * BYTES_PER_SAMPLE;
  const wav = Buffer.alloc(HEADER_BYTE_COUNT + dataByteCount);
  wav.write("RIFF", 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write("WAVEfmt ", 8);
  wav.writeUInt32LE(16, 16); // Format chunk size
  wav.writeUInt16LE(1, 20); // Linear PCM
  wav.writeUInt16LE(1, 22); // Channel count
  wav.writeUInt32LE(SAMPLE_RATE, 24);
  wav.writeUInt32LE(SAMPLE_RATE * BYTES_PER_SAMPLE, 28);
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  wav.write("data", 36);
  wav.writeUInt32LE(dataByteCount, 40);
  for (const [index, sample] of samples.entries()) {
    const offset = HEADER_BYTE_COUNT + index * BYTES_PER_SAMPLE;
    // Throws a RangeError for a sample that would clip.
    wav.writeInt16LE(Math.round(sample * MAX_SAMPLE_VALUE), offset);
  }
  return wav;
}
