/** The favorite toggle. It subscribes to the store itself, so a press re-renders only this component. */
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { selectIsFavorite, toggleFavorite } from '../../store/favoritesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { ParkSummary } from '../../types/park';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';

interface FavoriteButtonProps {
  park: ParkSummary;
}

export default function FavoriteButton({
  park,
}: FavoriteButtonProps): ReactElement {
  const dispatch = useAppDispatch();
  const isFavorite = useAppSelector(state => selectIsFavorite(state, park.id));
  return (
    <Touchable
      role="checkbox"
      aria-label={`Favorite ${park.name}`}
      aria-checked={isFavorite}
      onPress={() => dispatch(toggleFavorite(park.id))}
      style={styles.button}
    >
      <Icon
        name={isFavorite ? 'heart' : 'heart-outline'}
        size={26}
        color={isFavorite ? 'error' : 'heading'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', width: 52 },
});
