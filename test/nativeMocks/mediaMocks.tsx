/** Mocks of the image, sound, map, PDF and video libraries. An image file holds its size as JSON. */
import { useEffect } from 'react';
import { Button } from 'react-native';
import { readFileAsText, writeTemporaryFile } from './mockPhone';

export const imageResizerMock = {
  createResizedImage: jest.fn(
    async (
      uri,
      maxWidth,
      maxHeight,
      _format,
      _quality,
      _rotation,
      _outputPath,
      _keepMeta,
      { onlyScaleDown },
    ) => {
      const { width, height } = JSON.parse(readFileAsText(uri));
      const scale = Math.min(
        maxWidth / width,
        maxHeight / height,
        onlyScaleDown ? 1 : Infinity,
      );
      const size = {
        width: Math.round(width * scale),
        height: Math.round(height * scale),
      };
      return { ...size, path: writeTemporaryFile(JSON.stringify(size)) };
    },
  ),
};

export const nitroImageMock = {
  Images: {
    loadFromFileAsync: async () => ({
      cropAsync: async (startX, startY, endX, endY) => ({
        saveToTemporaryFileAsync: async () =>
          writeTemporaryFile(
            JSON.stringify({ width: endX - startX, height: endY - startY }),
          ),
      }),
    }),
  },
};

export class SoundMock {
  static setCategory = jest.fn();

  constructor(path, _basePath, onLoad) {
    queueMicrotask(() =>
      onLoad(readFileAsText(path).startsWith('RIFF') ? null : 'undecodable'),
    );
  }

  play(onEnd) {
    onEnd(true);
  }
}

export const mapboxMock = {
  StyleURL: { Outdoors: 'outdoors' },
  setAccessToken: jest.fn(async token => token),
  setTelemetryEnabled: jest.fn(),
  MapView: jest.fn(function MapView({ onDidFinishLoadingMap, children }) {
    useEffect(() => onDidFinishLoadingMap(), [onDidFinishLoadingMap]);
    return children;
  }),
  Camera: jest.fn(() => null),
  ShapeSource: jest.fn(() => null),
  CircleLayer: () => null,
};

export function PdfMock({ source, onError }) {
  useEffect(() => {
    if (!readFileAsText(source.uri).startsWith('%PDF-')) {
      onError(new Error('Load pdf failed'));
    }
  }, [source, onError]);
  return null;
}

export const YoutubePlayerMock = jest.fn(({ onError }) => (
  <Button
    title="Remove"
    accessibilityLabel="Simulate a removed video"
    onPress={() => onError('video_not_found')}
  />
));
