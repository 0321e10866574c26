/** Tests the ranking and the diagnostic traits on the species that trackers confuse most. */
import { createContinentPresence } from '../../../../test/factories/speciesPresence';
import { openBundledCatalog } from '../../../../test/support/bundledCatalog';
import {
  loadFootprintCandidates,
  loadSimilarSpeciesPairs,
} from '../../../services/trackService';
import { rankSpeciesByFootprint } from '../rankSpeciesByFootprint';
import { findDiagnosticTrait } from '../similarSpecies';

const catalog = openBundledCatalog();
const CANID = { shape: 'ovalPaw', toeCount: 4, hasClaws: true };
const FELID = { shape: 'roundPaw', toeCount: 4, hasClaws: false };
const MUSTELID = { shape: 'fanPaw', toeCount: 5, gait: 'lope' };
const URSID = { shape: 'broadSole', toeCount: 5, hasClaws: true };

async function rankSpeciesIds(continent, query) {
  const candidates = await loadFootprintCandidates(catalog);
  const options = {
    maxResults: candidates.length,
    presence: createContinentPresence(continent),
  };
  return rankSpeciesByFootprint(candidates, query, options).map(
    match => match.species.id,
  );
}

async function findHigherRankedId(speciesIds, continent, query) {
  return (await rankSpeciesIds(continent, query)).find(speciesId =>
    speciesIds.includes(speciesId),
  );
}

describe('ranking in North America', () => {
  it.each([
    ['canis-latrans', 'canis-familiaris', 65, 50, CANID],
    ['canis-familiaris', 'canis-latrans', 80, 80, CANID],
    ['canis-lupus', 'canis-familiaris', 105, 90, CANID],
    ['vulpes-vulpes', 'canis-latrans', 60, 40, CANID],
    ['canis-latrans', 'vulpes-vulpes', 65, 50, CANID],
    ['puma-concolor', 'canis-familiaris', 85, 90, FELID],
    ['puma-concolor', 'lynx-canadensis', 85, 85, FELID],
    ['lynx-rufus', 'felis-catus', 50, 50, FELID],
    ['felis-catus', 'lynx-rufus', 32, 32, FELID],
    ['lynx-canadensis', 'lynx-rufus', 90, 90, FELID],
    ['ursus-americanus', 'ursus-arctos', 180, 110, URSID],
    ['ursus-arctos', 'ursus-americanus', 270, 165, URSID],
    ['lontra-canadensis', 'procyon-lotor', 70, 68, MUSTELID],
    ['pekania-pennanti', 'procyon-lotor', 68, 55, MUSTELID],
    ['procyon-lotor', 'lontra-canadensis', 75, 55, { shape: 'hand' }],
    ['odocoileus-virginianus', 'sus-scrofa', 70, 55, { shape: 'pointedHoof' }],
    ['sus-scrofa', 'odocoileus-virginianus', 70, 55, { shape: 'bluntHoof' }],
    ['sylvilagus-floridanus', 'sciurus-niger', 55, 30, { shape: 'elongated' }],
    ['sciurus-niger', 'sylvilagus-floridanus', 55, 30, { toeCount: 5 }],
  ])(
    'ranks %s above %s at %i by %i mm',
    async (expectedId, otherId, lengthMm, widthMm, traits) => {
      const query = { ...traits, lengthMm, widthMm };
      expect(
        await findHigherRankedId([expectedId, otherId], 'NorthAmerica', query),
      ).toBe(expectedId);
    },
  );

  it('keeps the dog in the top 3 for a wolf-sized footprint', async () => {
    const speciesIds = await rankSpeciesIds('NorthAmerica', {
      ...CANID,
      lengthMm: 105,
      widthMm: 90,
    });
    expect(speciesIds.slice(0, 3)).toContain('canis-familiaris');
  });

  it('ranks a cougar that shows claws above the dog', async () => {
    const query = { ...FELID, hasClaws: true, lengthMm: 85, widthMm: 90 };
    expect(
      await findHigherRankedId(
        ['puma-concolor', 'canis-familiaris'],
        'NorthAmerica',
        query,
      ),
    ).toBe('puma-concolor');
  });

  it('keeps the fisher in the top 3 when its fifth toe is missed', async () => {
    const speciesIds = await rankSpeciesIds('NorthAmerica', {
      ...MUSTELID,
      toeCount: 4,
      lengthMm: 68,
      widthMm: 58,
    });
    expect(speciesIds.slice(0, 3)).toContain('pekania-pennanti');
  });
});

describe('ranking in Africa', () => {
  it.each([
    ['panthera-pardus', 'panthera-leo', 85, 80, FELID],
    ['panthera-leo', 'panthera-pardus', 135, 120, FELID],
    [
      'panthera-pardus',
      'acinonyx-jubatus',
      90,
      75,
      { toeCount: 4, hasClaws: false },
    ],
    [
      'acinonyx-jubatus',
      'panthera-pardus',
      90,
      75,
      { toeCount: 4, hasClaws: true },
    ],
    ['crocuta-crocuta', 'panthera-leo', 110, 100, CANID],
  ])(
    'ranks %s above %s at %i by %i mm',
    async (expectedId, otherId, lengthMm, widthMm, traits) => {
      const query = { ...traits, lengthMm, widthMm };
      expect(
        await findHigherRankedId([expectedId, otherId], 'Africa', query),
      ).toBe(expectedId);
    },
  );
});

describe('findDiagnosticTrait', () => {
  it.each([
    ['canis-familiaris', 'canis-latrans', /trail runs straight/],
    ['canis-lupus', 'canis-familiaris', /one print cannot decide/],
    ['vulpes-vulpes', 'canis-latrans', /bar across the heel pad/],
    ['puma-concolor', 'canis-familiaris', /leading toe/],
    ['lynx-rufus', 'felis-catus', /half as wide again/],
    ['lynx-rufus', 'lynx-canadensis', /blurred by fur/],
    ['ursus-americanus', 'ursus-arctos', /flatter row/],
    ['lontra-canadensis', 'pekania-pennanti', /webbing/],
    ['lontra-canadensis', 'procyon-lotor', /even-width fingers/],
    ['pekania-pennanti', 'procyon-lotor', /even-width fingers/],
    ['odocoileus-virginianus', 'sus-scrofa', /dewclaws set wider/],
    ['sylvilagus-floridanus', 'sciurus-carolinensis', /side by side/],
    ['panthera-leo', 'panthera-pardus', /half as large again/],
    ['panthera-pardus', 'acinonyx-jubatus', /shows claws/],
    ['acinonyx-jubatus', 'crocuta-crocuta', /count the lobes/],
  ])(
    'returns the trait that separates %s from %s',
    async (firstId, secondId, expectedText) => {
      const pairs = await loadSimilarSpeciesPairs(catalog);
      expect(findDiagnosticTrait(pairs, firstId, secondId)).toMatch(
        expectedText,
      );
    },
  );

  it('returns null for an unlisted pair', async () => {
    const pairs = await loadSimilarSpeciesPairs(catalog);
    expect(
      findDiagnosticTrait(pairs, 'vulpes-vulpes', 'bos-taurus'),
    ).toBeNull();
  });
});
