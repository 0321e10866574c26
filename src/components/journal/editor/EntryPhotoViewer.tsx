/** Shows an entry's photos full screen, with zoom, Identify, Measure and Remove. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useLocalImage } from '../../../hooks/useLocalImage';
import { usePhotoTools } from '../../../hooks/usePhotoTools';
import { CONTENT_COLUMN, RADII, SPACING } from '../../../theme/metrics';
import { createThemedStyles } from '../../../theme/useTheme';
import Button from '../../common/Button';
import ButtonRow from '../../common/ButtonRow';
import FullScreenModal from '../../common/FullScreenModal';
import IconButton from '../../common/IconButton';
import ZoomablePhoto from '../../common/ZoomablePhoto';
import FieldError from '../../common/FieldError';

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
  const [viewSize, handleLayout] = useLayoutSize();
  const photoQuery = useLocalImage(paths[index]);
  const { isPreparing, openTool } = usePhotoTools(
    entryId,
    paths[index],
    onClose,
  );
  const title = `Photo ${index + 1} of ${paths.length}`;
  return (
    <FullScreenModal title={title} onClose={onClose}>
      <View onLayout={handleLayout} style={styles.photoArea}>
        {viewSize && photoQuery.data && (
          <ZoomablePhoto
            key={index}
            photo={photoQuery.data}
            label={title}
            viewSize={viewSize}
          />
        )}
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
        {photoQuery.isError && (
          <FieldError message="This photo couldn’t be opened. Restoring a backup brings back a missing one." />
        )}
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
    actions: { ...CONTENT_COLUMN, gap: SPACING.sm, padding: SPACING.gutter },
  }),
);
