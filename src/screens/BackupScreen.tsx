/** Backup, restore and export of the journal. */
import type { ReactElement } from 'react';
import ScrollScreen from '../components/common/ScrollScreen';
import BackupSection from '../components/journal/BackupSection';
import ExportSection from '../components/journal/ExportSection';
import JournalBoundary from '../components/journal/JournalBoundary';

export default function BackupScreen(): ReactElement {
  return (
    <JournalBoundary>
      <ScrollScreen>
        <BackupSection />
        <ExportSection />
      </ScrollScreen>
    </JournalBoundary>
  );
}
