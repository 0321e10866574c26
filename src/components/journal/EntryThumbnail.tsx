/** An entry's first photo, or else its species' picture, or else a paw icon. */
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { useSpeciesIndex } from '../../hooks/useSpeciesIndex';
import { getPhotoPath } from '../../services/journalPhotoService';
import { RADII } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import Icon from '../common/Icon';
import SpeciesThumbnail from '../species/SpeciesThumbnail';

interface EntryThumbnailProps {
  speciesId?: string;
  photoFileName?: string;
  size?: number;
}

export default function EntryThumbnail({
  speciesId,
  photoFileName,
  size = 56,
}: EntryThumbnailProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useDevice();
  const species = useSpeciesIndex().data?.speciesById.get(speciesId ?? '');
  const dimensions = { width: size, height: size };
  if (species && !photoFileName) {
    return <SpeciesThumbnail species={species} size={size} />;
  }
  return (
    <View aria-hidden style={[styles.frame, dimensions]}>
      {photoFileName ? (
        <Image
          accessibilityIgnoresInvertColors
          source={{
            uri: fileSystem.getFileUri(getPhotoPath(fileSystem, photoFileName)),
          }}
          resizeMethod="resize"
          style={dimensions}
        />
      ) : (
        <Icon name="paw-outline" size={size / 2} color="artwork" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: RADII.small,
      backgroundColor: colors.keyFigurePanel,
    },
  }),
);
