/** Shows the selected location on a screen that ranks by it, with a button to change it. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSelectedLocation } from '../../hooks/useSelectedLocation';
import { SPACING } from '../../theme/metrics';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function LocationBar(): ReactElement {
  const navigation = useAppNavigation();
  const location = useSelectedLocation();
  return (
    <Touchable
      role="button"
      aria-label={
        location ? `Change my place, ${location.name}` : 'Set my place'
      }
      onPress={() => navigation.navigate('LocationPicker')}
      style={styles.bar}
    >
      <Icon
        name={location ? 'map-marker' : 'earth'}
        size={20}
        color="highlight"
      />
      <AppText style={styles.name}>
        {location?.name ?? 'Anywhere in the world'}
      </AppText>
      <AppText variant="strong" color="heading">
        {location ? 'Change' : 'Set my place'}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: SPACING.sm,
  },
  name: { flex: 1, minWidth: 130 },
});
