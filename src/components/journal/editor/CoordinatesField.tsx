/** The entry's optional coordinates. They are read from the device only on request. */
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../../context/DependencyContext';
import { formatCoordinates } from '../../../domain/geography/towns';
import { COORDINATE_DECIMALS } from '../../../domain/journal/entryText';
import { calculateMinutesBetween } from '../../../domain/time/timestamps';
import { SPACING } from '../../../theme/metrics';
import type { GeolocationResult } from '../../../types/device';
import type { JournalFormValues } from '../../../types/journal';
import AppText from '../../common/AppText';
import Button from '../../common/Button';
import Card from '../../common/Card';
import Icon from '../../common/Icon';
import IconButton from '../../common/IconButton';
import FieldError from '../../common/FieldError';

const FAILURE_MESSAGES: Partial<Record<GeolocationResult['status'], string>> = {
  denied: 'Location is off for Pugmark. You can save without a position.',
  unavailable:
    'The phone can’t tell where it is. You can save without a position.',
  timeout:
    'No position arrived in time. Try again under open sky, or save without one.',
};
const RECENT_OBSERVATION_MINUTES = 60;

export default function CoordinatesField(): ReactElement {
  const { geolocation, linking } = useDevice();
  const { field } = useController<JournalFormValues, 'coordinates'>({
    name: 'coordinates',
  });
  const observedAt = useWatch<JournalFormValues, 'observedAt'>({
    name: 'observedAt',
  });
  const request = useMutation({
    mutationFn: () => geolocation.getCurrentPosition(),
  });
  const isRecent =
    calculateMinutesBetween(observedAt, new Date().toISOString()) <
    RECENT_OBSERVATION_MINUTES;

  function handleResult(result: GeolocationResult): void {
    if (result.status === 'located') {
      field.onChange(result.coordinates);
    }
  }

  if (field.value) {
    return (
      <Card style={styles.card}>
        <Icon name="map-marker" color="highlight" />
        <AppText variant="strong" style={styles.coordinates}>
          {formatCoordinates(field.value, COORDINATE_DECIMALS)}
        </AppText>
        <IconButton
          icon="close"
          label="Remove position"
          onPress={() => field.onChange(null)}
        />
      </Card>
    );
  }
  return (
    <>
      <Button
        label={request.isPending ? 'Locating…' : 'Add my position'}
        variant="secondary"
        icon="crosshairs-gps"
        isBusy={request.isPending}
        onPress={() => request.mutate(undefined, { onSuccess: handleResult })}
      />
      {!isRecent && (
        <AppText variant="caption" color="secondaryText">
          This adds where you are now, not where you were at the note’s time.
        </AppText>
      )}
      <FieldError
        message={request.data && FAILURE_MESSAGES[request.data.status]}
      />
      {request.data?.status === 'denied' && (
        <Button
          label="Open Settings"
          variant="text"
          onPress={linking.openAppSettings}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: SPACING.xs,
  },
  coordinates: { flex: 1 },
});
