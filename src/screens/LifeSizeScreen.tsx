/** A species' footprint at true size, after a one-time screen calibration. */
import { useState, type ReactElement } from 'react';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import LifeSizeView from '../components/tracks/LifeSizeView';
import ScreenCalibrationPanel from '../components/tracks/ScreenCalibrationPanel';
import { useSetting, useUpdateSettings } from '../hooks/useSettings';
import { useIllustratedRecord } from '../hooks/useTrackPages';
import type { ScreenProps } from '../navigation/types';

export default function LifeSizeScreen({
  route,
}: ScreenProps<'LifeSize'>): ReactElement {
  const screenPointsPerMm = useSetting('screenPointsPerMm');
  const updateSettings = useUpdateSettings();
  const [isRecalibrating, setIsRecalibrating] = useState(false);
  const recordQuery = useIllustratedRecord(route.params.speciesId);

  function handleCalibrationConfirm(pointsPerMm: number): void {
    updateSettings({ screenPointsPerMm: pointsPerMm });
    setIsRecalibrating(false);
  }

  if (screenPointsPerMm === null || isRecalibrating) {
    return (
      <ScreenCalibrationPanel
        initialPointsPerMm={screenPointsPerMm}
        onConfirm={handleCalibrationConfirm}
      />
    );
  }
  return (
    <QueryBoundary query={recordQuery}>
      {illustratedRecord =>
        illustratedRecord ? (
          <LifeSizeView
            illustratedRecord={illustratedRecord}
            screenPointsPerMm={screenPointsPerMm}
            onRecalibrate={() => setIsRecalibrating(true)}
          />
        ) : (
          <EmptyState
            icon="paw-off"
            title="No print sizes for this animal"
            hint="Its page shows its family’s print, where there is one."
          />
        )
      }
    </QueryBoundary>
  );
}
