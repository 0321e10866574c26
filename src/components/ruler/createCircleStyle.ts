/** The style of a circular view that centers its content. */
import type { ViewStyle } from 'react-native';

export function createCircleStyle(diameter: number): ViewStyle {
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    alignItems: 'center',
    justifyContent: 'center',
  };
}
