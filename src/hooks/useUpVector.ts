/** The direction of "up" from the motion sensor, sampled only while the screen is in use. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../context/DependencyContext';
import type { UpVector } from '../types/device';
import { useIsAppActive } from './useIsAppActive';

/** Undefined before the first sample, and on a device without the sensor. */
export function useUpVector(): UpVector | undefined {
  const { motion } = useDevice();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [upVector, setUpVector] = useState<UpVector>();

  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return undefined;
    }
    return motion.subscribe(setUpVector, () => setUpVector(undefined));
  }, [motion, isFocused, isAppActive]);

  return upVector;
}
