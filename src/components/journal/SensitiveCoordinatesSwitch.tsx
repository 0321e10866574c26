/** Lets one export include the coordinates of threatened species. Hidden when it has none. */
import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { EntryExport } from '../../hooks/useEntryExport';
import { SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/useTheme';
import AppText from '../common/AppText';

interface SensitiveCoordinatesSwitchProps {
  entryExport: EntryExport;
}

const LABEL = 'Include positions of threatened species';

export default function SensitiveCoordinatesSwitch({
  entryExport,
}: SensitiveCoordinatesSwitchProps): ReactElement | null {
  const { colors } = useTheme();
  if (entryExport.sensitiveCount === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="strong">{LABEL}</AppText>
        <AppText variant="detail" color="secondaryText">
          A shared position can lead poachers to an animal. This turns itself
          off after each use.
        </AppText>
      </View>
      <Switch
        aria-label={LABEL}
        value={entryExport.includesSensitiveCoordinates}
        onValueChange={entryExport.setIncludesSensitiveCoordinates}
        trackColor={{ false: colors.controlBorder, true: colors.primary }}
        thumbColor={colors.onPrimary}
        ios_backgroundColor={colors.controlBorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.card },
  texts: { flex: 1 },
});
