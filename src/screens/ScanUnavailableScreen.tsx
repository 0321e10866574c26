/** Explains why a scan cannot run, and offers the tools that work offline. */
import type { ReactElement } from 'react';
import LinkCard from '../components/common/LinkCard';
import Notice from '../components/common/Notice';
import ScrollScreen from '../components/common/ScrollScreen';
import { useIsOnline } from '../hooks/useIsOnline';
import { useScanGuard } from '../hooks/useScanGuard';
import type { ScreenProps } from '../navigation/types';
import { UNIDENTIFIED_SPECIES_ID } from '../types/journal';

export default function ScanUnavailableScreen({
  navigation,
  route,
}: ScreenProps<'ScanUnavailable'>): ReactElement {
  const { observation } = route.params;
  const { isScanAvailable } = useScanGuard();
  const message = useIsOnline()
    ? 'Photo identification isn’t available in this version; try Quick identify'
    : 'Identification needs a connection; try Quick identify';

  function handleSavePress(): void {
    if (observation) {
      navigation.push('JournalEditor', {
        speciesId: UNIDENTIFIED_SPECIES_ID,
        observation,
      });
    } else {
      navigation.push('CameraScan', { savesWithoutScanning: true });
    }
  }

  return (
    <ScrollScreen>
      {isScanAvailable ? (
        <LinkCard
          icon="signal"
          title="You’re back online"
          subtitle="Go back and scan"
          onPress={navigation.goBack}
        />
      ) : (
        <Notice tone="warning" icon="cloud-off-outline" message={message} />
      )}
      <LinkCard
        icon="format-list-checks"
        title="Quick identify"
        subtitle="Narrow it down by the animal’s traits"
        onPress={() => navigation.push('QuickIdentify')}
      />
      <LinkCard
        icon="paw"
        title="Print key"
        subtitle="Name a print from its shape and size"
        onPress={() => navigation.push('FootprintKey', { observation })}
      />
      <LinkCard
        icon="ruler"
        title="AR ruler"
        subtitle="Measure it and see which animals fit"
        onPress={() => navigation.push('Ruler', { observation })}
      />
      {!observation?.journalEntryId && (
        <LinkCard
          icon="camera-plus-outline"
          title="Save a photo for later"
          subtitle="Scan it from your journal when you have a signal"
          onPress={handleSavePress}
        />
      )}
    </ScrollScreen>
  );
}
