/** Every stack route. Each tab's stack registers all of them, so a page opens in the current tab. */
import { guideRoutes } from './routes/guideRoutes';
import { identifyRoutes } from './routes/identifyRoutes';
import { journalRoutes } from './routes/journalRoutes';
import { mediaRoutes } from './routes/mediaRoutes';
import { parkRoutes } from './routes/parkRoutes';
import { rulerRoutes } from './routes/rulerRoutes';
import { speciesRoutes } from './routes/speciesRoutes';
import { trackRoutes } from './routes/trackRoutes';
import type { RouteDefinition, RouteName } from './types';

export const ROUTE_TABLE = {
  ...speciesRoutes,
  ...identifyRoutes,
  ...trackRoutes,
  ...rulerRoutes,
  ...mediaRoutes,
  ...parkRoutes,
  ...guideRoutes,
  ...journalRoutes,
} as Record<RouteName, RouteDefinition<RouteName>>;

export const ROUTE_NAMES = Object.keys(ROUTE_TABLE) as RouteName[];
