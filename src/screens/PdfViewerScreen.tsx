/** Shows a PDF from media storage: its download progress, the document, or an error with Retry. */
import type { ReactElement } from 'react';
import EmptyState from '../components/common/EmptyState';
import LoadingIndicator from '../components/common/LoadingIndicator';
import ProgressBar from '../components/common/ProgressBar';
import PdfDocumentView from '../components/media/PdfDocumentView';
import PdfErrorState from '../components/media/PdfErrorState';
import { usePdfDocument } from '../hooks/usePdfDocument';
import type { ScreenProps } from '../navigation/types';

export default function PdfViewerScreen({
  route,
}: ScreenProps<'PdfViewer'>): ReactElement {
  const { title, mediaKey } = route.params;
  const { state, retryLoad, discardCorruptPdf } = usePdfDocument(mediaKey);

  if (state.status === 'ready') {
    return (
      <PdfDocumentView
        pdf={state.pdf}
        title={title}
        onError={() => discardCorruptPdf(state.pdf)}
      />
    );
  }
  if (state.status === 'failed') {
    return <PdfErrorState errorCode={state.errorCode} onRetry={retryLoad} />;
  }
  if (state.downloadedFraction === null) {
    return <LoadingIndicator />;
  }
  return (
    <EmptyState
      icon="file-download-outline"
      title="Downloading"
      hint="It will open without a connection from now on."
    >
      <ProgressBar
        label="Download progress"
        fraction={state.downloadedFraction}
      />
    </EmptyState>
  );
}
