/** A park for tests. The defaults describe Kruger, without species or contacts. */
import type { Park } from '../../src/types/park';

export function createTestPark(overrides: Partial<Park> = {}): Park {
  return {
    id: 'za-kruger',
    name: 'Kruger National Park',
    country: 'South Africa',
    continent: 'Africa',
    lat: -24.01,
    lon: 31.49,
    landscape: 'savanna',
    isFeatured: false,
    isPositionApproximate: false,
    description: 'A national park in South Africa.',
    areaKm2: null,
    establishedYear: null,
    isWorldHeritageSite: false,
    isPermitRequired: false,
    coastPosition: 'inland',
    website: null,
    phone: null,
    email: null,
    wikipediaUrl: null,
    speciesIds: [],
    recordedSpeciesIds: [],
    surveySourceIds: [],
    videos: [],
    ...overrides,
  };
}
