/** One day of a forecast: day, condition, chance of rain, and minimum and maximum temperature. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatForecastDay } from '../../domain/forecast/formatForecastDay';
import {
  getWeatherCondition,
  type WeatherCategory,
} from '../../domain/forecast/weatherCodes';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useSetting } from '../../hooks/useSettings';
import { SPACING } from '../../theme/metrics';
import type { ForecastDay } from '../../types/forecast';
import AppText from '../common/AppText';
import Icon, { type IconName } from '../common/Icon';

interface ForecastRowProps {
  day: ForecastDay;
  /** Today at the park, as YYYY-MM-DD. */
  currentDate: string;
}

const WEATHER_ICONS: Record<WeatherCategory, IconName> = {
  clear: 'weather-sunny',
  partlyCloudy: 'weather-partly-cloudy',
  overcast: 'weather-cloudy',
  fog: 'weather-fog',
  rain: 'weather-rainy',
  heavyRain: 'weather-pouring',
  freezingRain: 'weather-snowy-rainy',
  snow: 'weather-snowy',
  heavySnow: 'weather-snowy-heavy',
  thunderstorm: 'weather-lightning-rainy',
  unknown: 'thermometer',
};

export default function ForecastRow({
  day,
  currentDate,
}: ForecastRowProps): ReactElement {
  const isLargeText = useIsLargeText();
  const texts = formatForecastDay(day, currentDate, useSetting('unitSystem'));
  const condition = getWeatherCondition(day.code);
  const textColor = day.date < currentDate ? 'secondaryText' : 'text';
  return (
    <View accessible role="group" aria-label={texts.summary} style={styles.row}>
      <Icon
        name={WEATHER_ICONS[condition.category]}
        size={28}
        color="artwork"
      />
      <View style={isLargeText ? styles.wideDay : styles.day}>
        <AppText variant="strong" color={textColor}>
          {texts.day}
        </AppText>
        {condition.label !== null && (
          <AppText variant="caption" color="secondaryText">
            {condition.label}
          </AppText>
        )}
      </View>
      <View style={styles.rain}>
        <Icon name="water-outline" size={16} color="highlight" />
        <AppText variant="detail" color="secondaryText">
          {texts.rain}
        </AppText>
      </View>
      <AppText color="secondaryText" style={styles.temperatures}>
        {texts.min} /{' '}
        <AppText variant="strong" color={textColor}>
          {texts.max}
        </AppText>
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  day: { flex: 1 },
  wideDay: { width: '80%' },
  rain: { flexDirection: 'row', alignItems: 'center', minWidth: 50 },
  temperatures: { minWidth: 84, marginLeft: 'auto', textAlign: 'right' },
});
