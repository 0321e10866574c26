/** Explains why a PDF did not open, with Retry where that can help. */
import type { ComponentProps, ReactElement } from 'react';
import type { PdfErrorCode } from '../../hooks/usePdfDocument';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import ScrollScreen from '../common/ScrollScreen';

interface PdfErrorStateProps {
  errorCode: PdfErrorCode;
  onRetry: () => void;
}

const MESSAGES: Record<PdfErrorCode, ComponentProps<typeof EmptyState>> = {
  offline: {
    icon: 'cloud-off-outline',
    title: 'Needs connection',
    hint: 'Open this PDF once while you are online, and it stays on this phone.',
  },
  notConfigured: {
    icon: 'file-cancel-outline',
    title: 'PDFs are unavailable',
    hint: 'This build of Pugmark has no address to download them from.',
  },
  download: {
    icon: 'file-alert-outline',
    title: 'The PDF didn’t download',
    hint: 'Check your connection and try again.',
  },
  storage: {
    icon: 'harddisk-remove',
    title: 'The PDF couldn’t be saved',
    hint: 'Free some space on this phone and try again.',
  },
  corrupt: {
    icon: 'file-alert-outline',
    title: 'The PDF was damaged',
    hint: 'The saved copy has been removed. Retry downloads it again.',
  },
};

export default function PdfErrorState({
  errorCode,
  onRetry,
}: PdfErrorStateProps): ReactElement {
  return (
    <ScrollScreen>
      <EmptyState {...MESSAGES[errorCode]}>
        {errorCode !== 'notConfigured' && (
          <Button label="Retry" onPress={onRetry} />
        )}
      </EmptyState>
    </ScrollScreen>
  );
}
