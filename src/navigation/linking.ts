/** Maps `pugmark://` links to routes. */
import {
  getStateFromPath,
  type LinkingOptions,
} from '@react-navigation/native';
import type { TabParamList } from './types';

/** React Navigation would otherwise open any route by name, with params from the query string. */
const SUPPORTED_PATH_PATTERN =
  /^\/?(animals|identify|parks|guides|journal|(species|parks)\/[a-z0-9-]+)\/?(?=$|[?#])/;

export const LINKING_OPTIONS: LinkingOptions<TabParamList> = {
  prefixes: ['pugmark://'],
  config: {
    screens: {
      AnimalsTab: {
        initialRouteName: 'Animals',
        screens: { Animals: 'animals', SpeciesDetail: 'species/:speciesId' },
      },
      IdentifyTab: { screens: { Identify: 'identify' } },
      ParksTab: {
        initialRouteName: 'Parks',
        screens: { Parks: 'parks', ParkDetail: 'parks/:parkId' },
      },
      GuidesTab: { screens: { Guides: 'guides' } },
      JournalTab: { screens: { Journal: 'journal' } },
    },
  },
  getStateFromPath: (path, options) => {
    const match = SUPPORTED_PATH_PATTERN.exec(path);
    return match ? getStateFromPath(match[0], options) : undefined;
  },
};
