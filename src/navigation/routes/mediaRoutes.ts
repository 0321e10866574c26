/** Routes of the full-screen map and the PDF viewer. */

import type { RouteTable } from '../types';

export type MediaParamList = {
  RangeMap: { speciesId: string };
  PdfViewer: { title: string; mediaKey: string };
};

export const mediaRoutes: RouteTable<MediaParamList> = {};
