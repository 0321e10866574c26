/** AudioAdapter over react-native-sound. */
import Sound from 'react-native-sound';
import type { AudioAdapter } from '../types/device';

function loadSound(path: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound = new Sound(path, '', error => {
      if (error) {
        reject(new Error(`path "${path}" is not decodable audio`));
      } else {
        resolve(sound);
      }
    });
  });
}

export const nativeAudio: AudioAdapter = {
  async loadPlayer(path) {
    // Without this category the iOS silent switch mutes playback.
    Sound.setCategory('Playback');
    const sound = await loadSound(path);
    return {
      play: onEnd => sound.play(() => onEnd()),
      pause: () => sound.pause(),
      release: () => sound.release(),
    };
  },
};
