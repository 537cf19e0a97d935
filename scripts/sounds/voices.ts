/** Returns the amplitude at `time`, in seconds from the start of the sound. */
export type Voice = (time: number) => number;

export type Timbre = {
  attackSeconds: number;
  /** `decaySeconds` is the time constant of the exponential decay. */
  partials: { frequencyRatio: number; gain: number; decaySeconds: number }[];
};

export type Note = { startSeconds: number; midiPitch: number; gain: number };

export type Chirp = {
  startSeconds: number;
  durationSeconds: number;
  startFrequency: number;
  endFrequency: number;
  gain: number;
};

/** Rises from 0 to 1 as `progress` does, with zero slope at both ends so that it cannot click. */
export function getFadeGain(progress: number): number {
  return progress >= 1 ? 1 : (1 - Math.cos(Math.PI * progress)) / 2;
}

/** A struck or plucked note: a sum of decaying sine partials. */
export function createNoteVoice(timbre: Timbre, note: Note): Voice {
  const frequency = 440 * 2 ** ((note.midiPitch - 69) / 12);
  return (time) => {
    const elapsed = time - note.startSeconds;
    if (elapsed < 0) return 0;
    let amplitude = 0;
    for (const { frequencyRatio, gain, decaySeconds } of timbre.partials) {
      const phase = 2 * Math.PI * frequency * frequencyRatio * elapsed;
      amplitude += gain * Math.exp(-elapsed / decaySeconds) * Math.sin(phase);
    }
    return amplitude * note.gain * getFadeGain(elapsed / timbre.attackSeconds);
  };
}

/** A whistle that glides between two frequencies, with a slight vibrato. */
export function createChirpVoice(chirp: Chirp): Voice {
  const sweepRate = (chirp.endFrequency - chirp.startFrequency) / chirp.durationSeconds;
  return (time) => {
    const elapsed = time - chirp.startSeconds;
    if (elapsed < 0 || elapsed > chirp.durationSeconds) return 0;
    const cycleCount = chirp.startFrequency * elapsed + (sweepRate * elapsed ** 2) / 2;
    const phase = 2 * Math.PI * cycleCount + 1.2 * Math.sin(2 * Math.PI * 42 * elapsed);
    const envelope = Math.sin((Math.PI * elapsed) / chirp.durationSeconds) ** 1.5;
    return chirp.gain * envelope * (Math.sin(phase) + 0.06 * Math.sin(2 * phase));
  };
}
