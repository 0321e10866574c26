/** A thumbnail that ships in the catalog, or a placeholder where there is none. */
import type { ReactNode } from 'react';
import { Image, View } from 'react-native';
import { useThumbnail } from '../../hooks/useCatalogPhotos';

interface ThumbnailImageProps {
  thumbnailKey: string;
  width: number;
  height: number;
  placeholder: ReactNode;
}

export default function ThumbnailImage({
  thumbnailKey,
  width,
  height,
  placeholder,
}: ThumbnailImageProps): ReactNode {
  const { hasThumbnail, uri } = useThumbnail(thumbnailKey);
  if (!hasThumbnail) {
    return placeholder;
  }
  if (uri === null) {
    return <View style={{ width, height }} />;
  }
  return (
    <Image
      accessibilityIgnoresInvertColors
      source={{ uri }}
      fadeDuration={0}
      style={{ width, height }}
    />
  );
}
