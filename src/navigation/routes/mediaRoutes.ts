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
    options: ({ route }) => ({ title: route.params.commonName }),
    hidesTabBar: true,
  },
  PdfViewer: {
    getComponent: () => PdfViewerScreen,
    options: ({ route }) => ({ title: route.params.title }),
    hidesTabBar: true,
  },
};
