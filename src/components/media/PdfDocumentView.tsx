/** A saved PDF in the device's viewer, above a bar with its state and Share. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../context/DependencyContext';
import { useSharePdf } from '../../hooks/useSharePdf';
import type { CachedPdf } from '../../services/pdfService';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Icon from '../common/Icon';

interface PdfDocumentViewProps {
  pdf: CachedPdf;
  title: string;
  onError: () => void;
}

export default function PdfDocumentView({
  pdf,
  title,
  onError,
}: PdfDocumentViewProps): ReactElement {
  const styles = useStyles();
  const { PdfView } = useDevice();
  const { sharePdf, isSharing } = useSharePdf(pdf.path, title);
  return (
    <>
      <View style={styles.document}>
        <PdfView path={pdf.path} onError={onError} />
      </View>
      <View style={styles.bar}>
        <Icon
          name={pdf.isOutdated ? 'history' : 'check-circle-outline'}
          size={18}
          color={pdf.isOutdated ? 'warningText' : 'successText'}
        />
        <AppText variant="detail" color="secondaryText" style={styles.status}>
          {pdf.isOutdated
            ? 'Earlier edition; the new one needs a connection'
            : 'Saved for offline use'}
        </AppText>
        <Button
          label="Share"
          accessibilityLabel="Share or print"
          icon="share-variant-outline"
          variant="text"
          isBusy={isSharing}
          onPress={sharePdf}
        />
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    document: { flex: 1, backgroundColor: colors.raised },
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.sm,
    },
    status: { flex: 1 },
  }),
);
