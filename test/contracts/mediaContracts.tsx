/** Contracts of image processing, audio, and the map, PDF and video views. */
import { getSettledStatus, writeTextFile } from './contractHelpers';
import type { ContractTable } from './types';

/** 8-bit mono PCM at 8 kHz: the header, then 256 samples of silence. */
const SILENT_WAV =
  'RIFF\x24\x01\0\0WAVEfmt \x10\0\0\0\x01\0\x01\0\x40\x1f\0\0\x40\x1f\0\0\x01\0\x08\0data\0\x01\0\0' +
  '\x80'.repeat(256);

function getDimensions({ width, height }) {
  return [width, height];
}

export const MEDIA_CONTRACTS: ContractTable = {
  imageProcessor: [
    {
      title: 'scales the longer side down to the limit',
      expected: [1280, 960],
      runCase: async ({ imageProcessor }, { createPhotoFile }) =>
        getDimensions(
          await imageProcessor.resizeImage(
            await createPhotoFile(2000, 1500),
            1280,
          ),
        ),
    },
    {
      title: 'does not upscale a small photo',
      expected: [400, 300],
      runCase: async ({ imageProcessor }, { createPhotoFile }) =>
        getDimensions(
          await imageProcessor.resizeImage(
            await createPhotoFile(400, 300),
            1280,
          ),
        ),
    },
    {
      title: 'writes a file of the cropped size',
      expected: [100, 50],
      async runCase({ imageProcessor }, { createPhotoFile }) {
        const { path } = await imageProcessor.cropImage(
          await createPhotoFile(400, 300),
          { x: 20, y: 30, width: 100, height: 50 },
        );
        return getDimensions(await imageProcessor.resizeImage(path, 1280));
      },
    },
    {
      title: 'rejects a file that is not an image',
      expected: 'rejected',
      runCase: async ({ imageProcessor, fileSystem }) =>
        getSettledStatus(
          imageProcessor.resizeImage(
            await writeTextFile(fileSystem, 'page.jpg', '<html>'),
            1280,
          ),
        ),
    },
  ],
  audio: [
    {
      title: 'reports the end of playback',
      expected: 'ended',
      async runCase({ audio, fileSystem }) {
        const player = await audio.loadPlayer(
          await writeTextFile(fileSystem, 'clip.wav', SILENT_WAV),
        );
        return new Promise(resolve => player.play(() => resolve('ended')));
      },
    },
    {
      title: 'rejects a file that is not audio',
      expected: 'rejected',
      runCase: async ({ audio, fileSystem }) =>
        getSettledStatus(
          audio.loadPlayer(
            await writeTextFile(fileSystem, 'page.mp3', '<html>'),
          ),
        ),
    },
  ],
  MapView: [
    {
      title: 'loads with bounds that cross the antimeridian',
      expected: 'loaded',
      runCase: ({ MapView }, { renderView }) =>
        new Promise((resolve, reject) =>
          renderView(
            <MapView
              bounds={{ west: 170, south: -20, east: 190, north: -10 }}
              isInteractive={false}
              onLoad={() => resolve('loaded')}
              onError={reject}
            />,
          ),
        ),
    },
  ],
  PdfView: [
    {
      title: 'reports a file that is not a PDF',
      expected: 'failed',
      async runCase({ PdfView, fileSystem }, { renderView }) {
        const path = await writeTextFile(fileSystem, 'page.pdf', '<html>');
        return new Promise(resolve =>
          renderView(<PdfView path={path} onError={() => resolve('failed')} />),
        );
      },
    },
  ],
  VideoPlayer: [
    {
      title: 'reports a removed video',
      expected: 'failed',
      async runCase({ VideoPlayer }, { renderView, pressButton }) {
        let status = 'playing';
        await renderView(
          <VideoPlayer
            videoId="abcdefghijk"
            width={320}
            height={180}
            onError={() => (status = 'failed')}
          />,
        );
        await pressButton('Simulate a removed video');
        return status;
      },
    },
  ],
};
