/** A photo from media storage that fills its parent, and is transparent until it has loaded. */
import { useCallback, useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useConfig } from '../../context/DependencyContext';
import { getMediaUrl } from '../../domain/media/mediaKey';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../theme/useTheme';
import type { CatalogPhoto } from '../../types/photo';

interface RemotePhotoProps {
  /** The load state belongs to one photo, so a parent that changes it must set `key`. */
  photo: CatalogPhoto;
  subjectName: string;
  /** When false, the whole photo is displayed over a blurred copy. */
  isCropped: boolean;
  onError?: () => void;
  /** Displayed over the photo once it has loaded. */
  children?: ReactNode;
}

const BACKDROP_BLUR_RADIUS = 20;

export default function RemotePhoto({
  photo,
  subjectName,
  isCropped,
  onError,
  children,
}: RemotePhotoProps): ReactNode {
  const { colors } = useTheme();
  const { mediaUrl } = useConfig();
  const isOnline = useIsOnline();
  const [isLoaded, setIsLoaded] = useState(false);
  const handleLoad = useCallback(() => setIsLoaded(true), []);
  if (mediaUrl === null || (!isOnline && !isLoaded)) {
    return null;
  }
  const source = { uri: getMediaUrl(mediaUrl, photo.imageKey) };
  return (
    <>
      {isLoaded && !isCropped && (
        <Image
          aria-hidden
          accessibilityIgnoresInvertColors
          source={source}
          blurRadius={BACKDROP_BLUR_RADIUS}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.card }]}
        />
      )}
      <Image
        accessible
        aria-label={`${
          photo.kind === 'print' ? 'Print photo' : 'Photo'
        }: ${subjectName}`}
        accessibilityIgnoresInvertColors
        source={source}
        resizeMode={isCropped ? 'cover' : 'contain'}
        onLoad={handleLoad}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {isLoaded && children}
    </>
  );
}
