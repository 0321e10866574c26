/** A cached forecast: its days, its timestamp and the credit that its license requires. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getDateAtOffset,
  isForecastStale,
} from '../../domain/forecast/forecastTime';
import {
  createLocalTimestamp,
  formatTimestamp,
} from '../../domain/time/timestamps';
import { useCurrentTimeMs } from '../../hooks/useCurrentTimeMs';
import { useOpenLink } from '../../hooks/useOpenLink';
import { SPACING } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useTheme';
import type { ForecastCache } from '../../types/forecast';
import AppText from '../common/AppText';
import Badge from '../common/Badge';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import ForecastRow from './ForecastRow';

interface ForecastCardProps {
  forecast: ForecastCache;
}

const OPEN_METEO_WEBSITE = 'https://open-meteo.com/';
const CREDIT_LINE = 'Weather data by Open-Meteo.com';

export default function ForecastCard({
  forecast,
}: ForecastCardProps): ReactElement {
  const styles = useStyles();
  const openLink = useOpenLink();
  const currentTimeMs = useCurrentTimeMs();
  const currentDate = getDateAtOffset(currentTimeMs, forecast.utcOffsetSeconds);
  const localFetchedAt = createLocalTimestamp(new Date(forecast.fetchedAt));
  return (
    <Card style={styles.card}>
      <View style={styles.timestamp}>
        <AppText
          variant="detail"
          color="secondaryText"
          style={styles.wrappingText}
        >
          Updated {formatTimestamp(localFetchedAt)}
        </AppText>
        {isForecastStale(forecast, currentTimeMs) && (
          <Badge label="Out of date" tone="warning" />
        )}
      </View>
      {forecast.days.map(day => (
        <ForecastRow key={day.date} day={day} currentDate={currentDate} />
      ))}
      <Touchable
        role="link"
        aria-label={CREDIT_LINE}
        onPress={() => openLink(OPEN_METEO_WEBSITE)}
        style={styles.credit}
      >
        <AppText variant="detail" color="heading" style={styles.wrappingText}>
          {CREDIT_LINE}
        </AppText>
        <Icon name="open-in-new" size={16} />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { paddingBottom: 0 },
    timestamp: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      gap: SPACING.xs,
    },
    credit: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
      borderTopWidth: 1,
      borderTopColor: colors.hairline,
    },
    wrappingText: { flexShrink: 1 },
  }),
);
