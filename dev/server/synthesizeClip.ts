/** Synthesizes the sample sound clips: repeated chirps in a 16-bit mono WAV file. */
const SAMPLE_RATE_HZ = 16000;
const BYTES_PER_SAMPLE = 2;
const WAV_HEADER_BYTES = 44;
const CHIRP_SECONDS = 0.18;
const PEAK_AMPLITUDE = 6000;

function createWavHeader(dataBytes: number): Buffer {
  const header = Buffer.alloc(WAV_HEADER_BYTES);
  header.write('RIFF', 0);
  header.writeUInt32LE(WAV_HEADER_BYTES - 8 + dataBytes, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataBytes, 40);
  return header;
}

export function synthesizeClip(
  durationSeconds: number,
  pitchHz: number,
  periodSeconds: number,
): Buffer {
  const samples = Int16Array.from(
    { length: durationSeconds * SAMPLE_RATE_HZ },
    (_sample, index) => {
      const chirpTime = (index / SAMPLE_RATE_HZ) % periodSeconds;
      const progress = Math.min(chirpTime / CHIRP_SECONDS, 1);
      const envelope = Math.sin(Math.PI * progress);
      return (
        PEAK_AMPLITUDE *
        envelope *
        Math.sin(2 * Math.PI * pitchHz * chirpTime * (1 + progress / 4))
      );
    },
  );
  return Buffer.concat([
    createWavHeader(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}
