/** The result of a scan: progress, a failure with Retry, or the candidates. */
import type { ReactElement } from 'react';
import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import EmptyState from '../components/common/EmptyState';
import LoadingIndicator from '../components/common/LoadingIndicator';
import LocationBar from '../components/common/LocationBar';
import Notice from '../components/common/Notice';
import ScrollScreen from '../components/common/ScrollScreen';
import CandidateList from '../components/identify/CandidateList';
import ScanSummary from '../components/identify/ScanSummary';
import { useIdentifyAttempt } from '../hooks/useIdentifyAttempt';
import { useScanGuard } from '../hooks/useScanGuard';
import type { ScreenProps } from '../navigation/types';
import type { IdentifyMode } from '../types/identification';
import { UNIDENTIFIED_SPECIES_ID } from '../types/journal';

const PHOTO_ADVICE: Record<IdentifyMode, string> = {
  print:
    'Pick the clearest print, shoot from straight above with light from one side, and fit the frame closely round it.',
  animal:
    'Fit the frame closely round one animal, side on and in good light. Zoom in rather than moving closer.',
};

export default function ScanResultScreen({
  navigation,
  route,
}: ScreenProps<'ScanResult'>): ReactElement {
  const { observation, region, mode } = route.params;
  const { attempt, retryAttempt } = useIdentifyAttempt(
    observation.photo.path,
    region,
    mode,
  );
  const { runScanAction } = useScanGuard(observation);
  const isPending = !attempt || attempt.status === 'pending';
  const hasCandidates = attempt !== undefined && attempt.candidates.length > 0;
  const offlineToolName = mode === 'print' ? 'Print key' : 'Quick identify';

  function openOfflineTool(): void {
    if (mode === 'print') {
      navigation.push('FootprintKey', { observation });
    } else {
      navigation.push('QuickIdentify');
    }
  }

  function openJournalEditor(): void {
    navigation.push('JournalEditor', {
      speciesId: hasCandidates ? undefined : UNIDENTIFIED_SPECIES_ID,
      observation,
    });
  }

  return (
    <ScrollScreen>
      <ScanSummary observation={observation} region={region} mode={mode} />
      {isPending && <LoadingIndicator message="Identifying" />}
      {attempt?.error && (
        <Notice
          tone="error"
          title="Identification failed"
          message={attempt.error}
        >
          <Button label="Retry" onPress={() => runScanAction(retryAttempt)} />
        </Notice>
      )}
      {attempt?.status === 'done' && !hasCandidates && (
        <EmptyState
          icon="magnify-close"
          title={`No ${mode} recognised`}
          hint={PHOTO_ADVICE[mode]}
        >
          <Button label="Adjust the frame" onPress={navigation.goBack} />
        </EmptyState>
      )}
      {hasCandidates && <LocationBar />}
      {hasCandidates && (
        <CandidateList attempt={attempt} observation={observation} />
      )}
      {!isPending && (
        <>
          <ButtonRow>
            <Button
              label={hasCandidates ? 'None of these' : offlineToolName}
              variant="secondary"
              onPress={openOfflineTool}
            />
            {!observation.journalEntryId && (
              <Button
                label={
                  hasCandidates
                    ? 'Save as another species'
                    : 'Save the photo for later'
                }
                variant="secondary"
                onPress={openJournalEditor}
              />
            )}
          </ButtonRow>
          <AppText variant="detail" color="secondaryText" isCentered>
            The scan knows fewer species than the guide, and it can be wrong.
          </AppText>
        </>
      )}
    </ScrollScreen>
  );
}
