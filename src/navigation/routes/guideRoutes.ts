/** Routes of the Guides tab. */

import type { RouteTable } from '../types';

export type GuideParamList = {
  Guides: undefined;
  Article: { articleId: string };
};

export const guideRoutes: RouteTable<GuideParamList> = {};
