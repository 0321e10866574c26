import { createGuideSummary } from '../../../../test/factories/guide';
import { findGuide, findNextGuide, listGuidesForSpecies } from '../guideLists';

const INDEX = {
  beginnerGuideIds: ['step-one', 'step-two'],
  guides: [
    createGuideSummary('step-two', { speciesIds: ['fox', 'wolf'] }),
    createGuideSummary('step-one'),
    createGuideSummary('last-article', { speciesIds: ['fox'] }),
    createGuideSummary('region', { section: 'pocket' }),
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

  it('omits a guide without the species', () => {
    expect(listIds('wolf')).toEqual(['step-two']);
  });
});
