/** LinkingAdapter over `window.open`. */
import type { LinkingAdapter } from '../../../src/types/device';
import { browserDialog } from './browserDialog';

export const browserLinking: LinkingAdapter = {
  async openUrl(url) {
    window.open(url, '_blank', 'noopener');
  },
  async canOpenUrl(url) {
    return /^(https?|mailto|tel):/.test(url);
  },
  openAppSettings() {
    return browserDialog.showMessage(
      'System settings',
      'A phone opens its settings here. In the preview, change permissions in the panel or in the browser’s site settings.',
    );
  },
};
