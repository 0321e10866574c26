/** Sets the header's title once it is known. */
import { useEffect } from 'react';
import { useAppNavigation } from './useAppNavigation';

export function useScreenTitle(title: string | undefined): void {
  const navigation = useAppNavigation();
  useEffect(() => {
    if (title !== undefined) {
      navigation.setOptions({ title });
    }
  }, [navigation, title]);
}
