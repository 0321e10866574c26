/** Recognizes file formats by their first and last bytes, given as one character per byte. */
export const SIGNATURE_LENGTH = 12;
/** A PDF's end marker lies within this many bytes of its end. */
export const PDF_TRAILER_LENGTH = 1024;

const AUDIO_SIGNATURES = {
  taggedMp3: /^ID3/,
  mp3Frame: /^\xff[\xe0-\xfb]/,
  wav: /^RIFF[\s\S]{4}WAVE/,
  flac: /^fLaC/,
};

export function isAudioHeader(header: string): boolean {
  return Object.values(AUDIO_SIGNATURES).some(signature =>
    signature.test(header),
  );
}

export function isCompletePdf(header: string, trailer: string): boolean {
  return header.startsWith('%PDF-') && trailer.includes('%%EOF');
}
