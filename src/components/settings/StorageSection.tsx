/** The storage that the journal and the downloads use. */
import type { ReactElement } from 'react';
import { formatCount, formatFileSize } from '../../domain/units/formatNumber';
import { useJournalUsage } from '../../hooks/useJournalUsage';
import { usePdfDownloads } from '../../hooks/usePdfDownloads';
import Button from '../common/Button';
import Section from '../common/Section';
import RowGroup from './RowGroup';
import TextRow from './TextRow';

export default function StorageSection(): ReactElement {
  const { entryCount, photoCount, sizeBytes } = useJournalUsage();
  const { usage, clearDownloads } = usePdfDownloads();
  const journalFigures = [
    formatCount(entryCount, 'note'),
    formatCount(photoCount, 'photo'),
  ];
  if (sizeBytes !== undefined) {
    journalFigures.push(formatFileSize(sizeBytes));
  }
  return (
    <Section title="Storage used">
      <RowGroup>
        <TextRow title="Journal" detail={journalFigures.join(' · ')} />
        <TextRow
          title="Downloads"
          detail={
            usage &&
            `${formatCount(usage.fileCount, 'PDF')} · ${formatFileSize(
              usage.sizeBytes,
            )}`
          }
        >
          <Button
            label="Clear downloads"
            variant="secondary"
            icon="trash-can-outline"
            isDisabled={!usage?.fileCount}
            onPress={clearDownloads}
          />
        </TextRow>
      </RowGroup>
    </Section>
  );
}
