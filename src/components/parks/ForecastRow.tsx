/** One day of a forecast: day, condition, chance of rain, and minimum and maximum temperature. */
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatForecastDay } from '../../domain/forecast/formatForecastDay';
import {
  getWeatherCondition,
  type WeatherCategory,
} from '../../domain/forecast/weatherCodes';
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
      <View style={styles.texts}>
        <View style={styles.line}>
          <AppText variant="strong" color={textColor}>
            {texts.day}
          </AppText>
          <AppText color="secondaryText">
            {texts.min} /{' '}
            <AppText variant="strong" color={textColor}>
              {texts.max}
            </AppText>
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="detail" color="secondaryText">
            {condition.label}
          </AppText>
          <View style={styles.rain}>
            <Icon name="water-outline" size={16} color="highlight" />
            <AppText variant="detail" color="secondaryText">
              {texts.rain}
            </AppText>
          </View>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.cardGap },
  texts: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  rain: { flexDirection: 'row', alignItems: 'center' },
});
