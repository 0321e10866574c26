/** Reads the pixel size of the image file at `path`. */
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { Image } from 'react-native';
import { useDevice } from '../context/DependencyContext';
import type { LocalImage } from '../types/device';

export function useLocalImage(path: string): UseQueryResult<LocalImage> {
  const { fileSystem } = useDevice();
  return useQuery({
    queryKey: ['localImage', path],
    queryFn: () =>
      new Promise<LocalImage>((resolve, reject) =>
        Image.getSize(
          fileSystem.getFileUri(path),
          (width, height) => resolve({ path, width, height }),
          reject,
        ),
      ),
  });
}
