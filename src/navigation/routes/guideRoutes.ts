/** Routes of the Guides tab. */
import GuideDetailScreen from '../../screens/GuideDetailScreen';
import GuidesScreen from '../../screens/GuidesScreen';
import type { RouteTable } from '../types';

export type GuideParamList = {
  Guides: undefined;
  GuideDetail: { guideId: string };
};

export const guideRoutes: RouteTable<GuideParamList> = {
  Guides: { getComponent: () => GuidesScreen, options: { title: 'Guides' } },
  GuideDetail: {
    getComponent: () => GuideDetailScreen,
    options: { title: 'Guide' },
  },
};
