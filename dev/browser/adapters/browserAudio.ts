/** AudioAdapter over the HTML audio element. */
import type { AudioAdapter } from '../../../src/types/device';
import type { BlobStore } from './BlobStore';

export function createBrowserAudio(blobStore: BlobStore): AudioAdapter {
  return {
    async loadPlayer(path) {
      const audio = new Audio(blobStore.getObjectUrl(path));
      await new Promise((resolve, reject) => {
        audio.oncanplay = resolve;
        audio.onerror = () =>
          reject(new Error(`path "${path}" is not decodable audio`));
      });
      return {
        play(onEnd) {
          audio.onended = onEnd;
          audio.play().catch(onEnd);
        },
        pause: () => audio.pause(),
        release: () => audio.pause(),
      };
    },
  };
}
