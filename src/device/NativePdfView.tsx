/** Displays a local PDF with react-native-pdf. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import { createThemedStyles } from '../theme/useTheme';
import type { PdfViewProps } from '../types/deviceViews';
import { convertPathToUri } from './fileUri';
import { nativeLinking } from './nativeLinking';

function handleLinkPress(url: string): void {
  if (url.startsWith('https://')) {
    nativeLinking.openUrl(url).catch(console.warn);
  }
}

export default function NativePdfView({
  path,
  onError,
}: PdfViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Pdf
      source={{ uri: convertPathToUri(path) }}
      trustAllCerts={false}
      onError={() => onError()}
      onPressLink={handleLinkPress}
      style={styles.document}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    document: { flex: 1, backgroundColor: colors.page },
  }),
);
