import { createGuideSummary } from '../../../../test/factories/guide';
import { findGuide, findNextGuide, listGuidesForSpecies } from '../guideLists';

const INDEX = {
  beginnerGuideIds: ['step-one', 'step-two'],
  guides: [
    createGuideSummary('step-two', { linkedSpeciesIds: ['fox', 'wolf'] }),
    createGuideSummary('step-one'),
    createGuideSummary('last-article', { linkedSpeciesIds: ['fox'] }),
    createGuideSummary('region', {
      section: 'pocket-guides',
      gallerySpeciesIds: ['otter'],
    }),
  ],
};

describe('findNextGuide', () => {
  function findNextId(guideId) {
    return findNextGuide(INDEX, findGuide(INDEX, guideId))?.id;
  }

  it('follows the order of the beginner steps', () => {
    expect(findNextId('step-one')).toBe('step-two');
  });

  it('does not return to a step after the last one', () => {
    expect(findNextId('step-two')).toBe('last-article');
  });

  it('ends with the section', () => {
    expect(findNextId('last-article')).toBeUndefined();
  });
});

describe('listGuidesForSpecies', () => {
  function listIds(speciesId) {
    return listGuidesForSpecies(INDEX, speciesId).map(({ id }) => id);
  }

  it('lists the guide with the fewest species first', () => {
    expect(listIds('fox')).toEqual(['last-article', 'step-two']);
  });

  it('includes a pocket guide that draws the species', () => {
    expect(listIds('otter')).toEqual(['region']);
  });
});
