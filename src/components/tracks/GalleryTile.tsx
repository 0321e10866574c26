/** One drawing or photo of the footprint gallery, with its species and a caption. */
import { memo, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { UNIDENTIFIED_SPECIES } from '../../domain/journal/entrySpecies';
import { formatPhotoCredit } from '../../domain/photos/catalogPhotos';
import { formatDimension } from '../../domain/tracks/footprintLabels';
import {
  calculateTypicalDimensions,
  findLargerFoot,
} from '../../domain/tracks/footSize';
import type { GalleryItem } from '../../domain/tracks/gallery';
import { useSetting } from '../../hooks/useSettings';
import { getPhotoPath } from '../../services/journalPhotoService';
import { RADII, SPACING } from '../../theme/metrics';
import { FONTS } from '../../theme/typography';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import RemotePhoto from '../photos/RemotePhoto';
import ThumbnailImage from '../photos/ThumbnailImage';
import FootprintDrawing from './FootprintDrawing';

interface GalleryTileProps {
  item: GalleryItem;
  width: number;
  /** Must be a stable reference, or every tile renders again. */
  onPress: (item: GalleryItem) => void;
}

const DRAWING_INSET = 12;

function GalleryTile({ item, width, onPress }: GalleryTileProps): ReactElement {
  const styles = useStyles();
  const unitSystem = useSetting('unitSystem');
  const { fileSystem } = useDevice();
  const name = item.species?.commonName ?? UNIDENTIFIED_SPECIES.speciesName;

  function createTileContent(): { image: ReactElement; caption: string } {
    if (item.kind === 'journalPhoto') {
      const uri = fileSystem.getFileUri(
        getPhotoPath(fileSystem, item.fileName),
      );
      return {
        image: (
          <Image
            source={{ uri }}
            resizeMethod="resize"
            style={StyleSheet.absoluteFill}
          />
        ),
        caption: 'Your photo',
      };
    }
    if (item.kind === 'catalogPhoto') {
      return {
        image: (
          <>
            <ThumbnailImage
              thumbnailKey={item.photo.imageKey}
              width={width}
              height={width}
              placeholder={<Icon name="image-outline" color="secondaryText" />}
            />
            <RemotePhoto photo={item.photo} subjectName={name} isCropped />
          </>
        ),
        caption: formatPhotoCredit(item.photo),
      };
    }
    const foot = findLargerFoot(item.record);
    const drawingSize = width - 2 * DRAWING_INSET;
    return {
      image: (
        <FootprintDrawing
          isDecorative
          formKey={item.record.formKey}
          foot={foot.foot}
          {...calculateTypicalDimensions(foot)}
          width={drawingSize}
          height={drawingSize}
        />
      ),
      caption: formatDimension(foot.length, unitSystem),
    };
  }

  const { image, caption } = createTileContent();
  return (
    <Touchable
      role="button"
      aria-label={`${name}, ${caption}`}
      onPress={() => onPress(item)}
      style={[styles.tile, { width }]}
    >
      <View style={styles.image}>{image}</View>
      <View style={styles.texts}>
        <AppText variant="detail" isCentered style={styles.name}>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText" isCentered>
          {caption}
        </AppText>
      </View>
    </Touchable>
  );
}

export default memo(GalleryTile);

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    tile: {
      overflow: 'hidden',
      borderRadius: RADII.medium,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.card,
    },
    image: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
    texts: { padding: SPACING.xs, paddingBottom: SPACING.sm },
    name: { fontFamily: FONTS.semiBold },
  }),
);
