/** Shows an entry's photos full screen, with Identify, Measure and Remove. */
import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useDevice } from '../../../context/DependencyContext';
import { usePhotoTools } from '../../../hooks/usePhotoTools';
import { CONTENT_COLUMN, RADII, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import Button from '../../common/Button';
import ButtonRow from '../../common/ButtonRow';
import FullScreenModal from '../../common/FullScreenModal';
import IconButton from '../../common/IconButton';

interface EntryPhotoViewerProps {
  entryId: string;
  paths: readonly string[];
  index: number;
  onIndexChange: (index: number) => void;
  onRemove: (index: number) => void;
  onClose: () => void;
}

export default function EntryPhotoViewer({
  entryId,
  paths,
  index,
  onIndexChange,
  onRemove,
  onClose,
}: EntryPhotoViewerProps): ReactElement {
  const styles = useStyles();
  const { fileSystem } = useDevice();
  const { isPreparing, openTool } = usePhotoTools(
    entryId,
    paths[index],
    onClose,
  );
  const title = `Photo ${index + 1} of ${paths.length}`;
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <View style={styles.photoArea}>
        <Image
          accessible
          accessibilityIgnoresInvertColors
          aria-label={title}
          source={{ uri: fileSystem.getFileUri(paths[index]) }}
          resizeMode="contain"
          style={StyleSheet.absoluteFill}
        />
        {index > 0 && (
          <IconButton
            icon="chevron-left"
            label="Previous photo"
            onPress={() => onIndexChange(index - 1)}
            style={styles.pageButton}
          />
        )}
        {index < paths.length - 1 && (
          <IconButton
            icon="chevron-right"
            label="Next photo"
            onPress={() => onIndexChange(index + 1)}
            style={[styles.pageButton, styles.nextButton]}
          />
        )}
      </View>
      <View style={styles.actions}>
        <ButtonRow>
          <Button
            label="Identify"
            icon="magnify-scan"
            isDisabled={isPreparing}
            onPress={() => openTool('scan')}
          />
          <Button
            label="Measure"
            icon="ruler"
            variant="secondary"
            isDisabled={isPreparing}
            onPress={() => openTool('ruler')}
          />
          <IconButton
            icon="trash-can-outline"
            label="Remove photo"
            color="error"
            isDisabled={isPreparing}
            onPress={() => onRemove(index)}
          />
        </ButtonRow>
      </View>
    </FullScreenModal>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    photoArea: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      backgroundColor: colors.viewfinder,
    },
    pageButton: {
      margin: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: colors.translucentPanel,
    },
    nextButton: { marginLeft: 'auto' },
    actions: { ...CONTENT_COLUMN, padding: SPACING.gutter },
  }),
);
