/** LinkingAdapter over React Native's Linking. */
import { Linking } from 'react-native';
import type { LinkingAdapter } from '../types/device';

export const nativeLinking: LinkingAdapter = {
  openUrl: url => Linking.openURL(url),
  // iOS rejects for a scheme that Info.plist does not declare.
  canOpenUrl: url => Linking.canOpenURL(url).catch(() => false),
  openAppSettings: () => Linking.openSettings(),
};
