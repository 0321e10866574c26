/** The data, artwork and services that the Credits page names. */
import type { SourceId } from '../../types/speciesProfile';
import { SOURCE_LABELS } from '../species/sources';

export interface Credit {
  title: string;
  /** States a license only where the source itself states one. */
  detail?: string;
  url?: string;
}

interface CreditGroup {
  title: string;
  introduction?: string;
  credits: Credit[];
}

function createSourceCredit(
  sourceId: SourceId,
  doi: string,
  detail?: string,
): Credit {
  return {
    title: SOURCE_LABELS[sourceId],
    detail,
    url: `https://doi.org/${doi}`,
  };
}

const SPECIES_CREDITS: Credit[] = [
  createSourceCredit(
    'mdd',
    '10.5281/zenodo.18135819',
    'American Society of Mammalogists',
  ),
  createSourceCredit('combine', '10.1002/ecy.3344'),
  createSourceCredit('phylacine', '10.1002/ecy.2443', 'CC0'),
  createSourceCredit('pantheria', '10.1890/08-1494.1'),
  createSourceCredit('eltontraits', '10.1890/13-1917.1'),
  createSourceCredit('avilist', '10.2173/avilist.v2025', 'AviList Core Team'),
  createSourceCredit('avonet', '10.1111/ele.13898'),
  createSourceCredit(
    'ioc',
    '10.14344/IOC.ML.10.2',
    'Gill, Donsker & Rasmussen',
  ),
  createSourceCredit('storchova', '10.5061/dryad.n6k3n'),
  createSourceCredit('garnett', '10.1038/sdata.2015.61'),
  createSourceCredit('atlantic-birds', '10.1002/ecy.2647'),
  createSourceCredit('repttraits', '10.6084/m9.figshare.24572683'),
  createSourceCredit('squambase', '10.5061/dryad.76hdr7t3b'),
  createSourceCredit('gard', '10.5061/dryad.83s7k'),
  {
    title: SOURCE_LABELS.amphibiaweb,
    detail: 'University of California, Berkeley. CC BY 4.0',
    url: 'https://amphibiaweb.org/',
  },
  createSourceCredit('amphibio', '10.6084/m9.figshare.4644424'),
  createSourceCredit('amniote', '10.1890/15-0846R.1'),
  createSourceCredit('anage', '10.1111/j.1420-9101.2009.01783.x'),
];

const PARK_CREDITS: Credit[] = [
  {
    title: 'Names, positions and contacts',
    detail:
      'Wikipedia contributors, Wikidata, the UNESCO World Heritage Centre, the US National Park Service, ICMBio (Brazil), Argentina’s Sistema de Información de Biodiversidad, and the oneworldtour and parksoftheworld projects',
  },
  {
    title: 'Species lists',
    detail:
      'NPSpecies (US National Park Service); Neotropical Carnivores (Nagy-Reis et al. 2020, CC BY 4.0); TEAM Network camera traps (Beaudrot et al.); Ecological Cascades Lab (MIT)',
  },
  {
    title: 'Antarctic penguin sites',
    detail:
      'Antarctic Penguin Biogeography Project (Che-Castaldo, Humphries & Lynch 2023). CC BY 4.0',
  },
];

const SERVICE_CREDITS: Credit[] = [
  {
    title: 'GeoNames',
    detail: 'Town names and positions. CC BY 4.0',
    url: 'https://www.geonames.org/',
  },
  {
    title: 'Natural Earth',
    detail: 'The outline map. Public domain',
    url: 'https://www.naturalearthdata.com/',
  },
  { title: 'US Census Bureau', detail: 'State boundaries' },
  {
    title: 'Mapbox and OpenStreetMap',
    detail: 'Online maps. © Mapbox, © OpenStreetMap contributors',
    url: 'https://www.mapbox.com/about/maps/',
  },
  {
    title: 'Open-Meteo',
    detail: 'Forecasts. CC BY 4.0',
    url: 'https://open-meteo.com/en/licence',
  },
  {
    title: 'Xeno-canto',
    detail: 'Sounds. Each names its recordist and licence',
    url: 'https://xeno-canto.org/about/terms',
  },
  {
    title: 'Photo identification',
    detail:
      'Animals are recognised with Google’s MobileNetV2 networks (Apache 2.0), trained on ImageNet and iNaturalist photos',
  },
];

const ARTWORK_CREDITS: Credit[] = [
  {
    title: 'Game-icons.net',
    detail:
      'Some animal silhouettes, recoloured. Icons made by Lorc, Delapouite and other contributors. CC BY 3.0',
    url: 'https://github.com/game-icons/icons/blob/master/license.txt',
  },
  { title: 'Material Design Icons', detail: 'Apache 2.0' },
  {
    title: 'Bitter',
    detail: '© The Bitter Project Authors. SIL Open Font License 1.1',
  },
  { title: 'Source Sans 3', detail: '© Adobe. SIL Open Font License 1.1' },
];

const SOFTWARE_CREDITS: Credit[] = [
  {
    title: 'ExifReader',
    detail:
      'Reads the date of a photo. Source code under the Mozilla Public License 2.0',
    url: 'https://github.com/mattiasw/ExifReader',
  },
];

const LICENSE_LINKS: Credit[] = [
  { title: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' },
  { title: 'CC BY 3.0', url: 'https://creativecommons.org/licenses/by/3.0/' },
  { title: 'Apache 2.0', url: 'https://www.apache.org/licenses/LICENSE-2.0' },
  { title: 'SIL Open Font License 1.1', url: 'https://openfontlicense.org/' },
];

export const CREDIT_GROUPS: CreditGroup[] = [
  {
    title: 'Animals',
    introduction:
      'Adapted from these data sets, which also carry the IUCN Red List categories. Print sizes and photos name their sources on each animal’s page.',
    credits: SPECIES_CREDITS,
  },
  { title: 'Parks', credits: PARK_CREDITS },
  { title: 'Maps and services', credits: SERVICE_CREDITS },
  { title: 'Artwork and type', credits: ARTWORK_CREDITS },
  { title: 'Software', credits: SOFTWARE_CREDITS },
  { title: 'Licence texts', credits: LICENSE_LINKS },
];
