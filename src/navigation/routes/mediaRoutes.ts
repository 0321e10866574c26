/** Routes of the full-screen map and the PDF viewer. */
import PdfViewerScreen from '../../screens/PdfViewerScreen';
import RangeMapScreen from '../../screens/RangeMapScreen';
import type { RouteTable } from '../types';

export type MediaParamList = {
  RangeMap: { speciesId: string; commonName: string };
  PdfViewer: { title: string; mediaKey: string };
};

export const mediaRoutes: RouteTable<MediaParamList> = {
  RangeMap: {
    getComponent: () => RangeMapScreen,
    // The back swipe on iOS would take over a pan to the right.
    options: ({ route }) => ({
      title: route.params.commonName,
      gestureEnabled: false,
    }),
    hidesTabBar: true,
  },
  PdfViewer: {
    getComponent: () => PdfViewerScreen,
    options: ({ route }) => ({ title: route.params.title }),
    hidesTabBar: true,
  },
};
