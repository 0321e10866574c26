/** Tests the text that is derived from a species' fields. */
import {
  composeDescription,
  type DescriptionFields,
} from '../composeDescription';
import { formatSize, formatWeight, type SizeFields } from '../formatFigures';
import { getStatusSourceLabel, listSourceCredits } from '../sources';

const FIELDS: DescriptionFields = {
  commonName: 'Cape Fox',
  type: 'mammal',
  family: 'Canidae',
  familyCommonName: 'Dog family',
  isDomestic: false,
  iucnStatus: 'LC',
  continents: ['Africa'],
  countryNames: [],
  habitat: null,
  diet: null,
  traits: [],
};
const SIZE: SizeFields = {
  sizeMinCm: 45,
  sizeMaxCm: 90,
  sizeKind: 'range',
  sizeSource: 'pantheria',
  sizeMeasure: 'headBody',
};

describe('composeDescription', () => {
  it('states each known field', () => {
    expect(
      composeDescription({
        ...FIELDS,
        habitat: 'desert',
        diet: 'omnivore',
        traits: ['nocturnal'],
      }),
    ).toBe(
      'The Cape Fox is a mammal of the Dog family (Canidae). It is recorded in Africa. It is found in desert and takes both plant and animal food. It is mostly nocturnal.',
    );
  });

  it('omits unknown fields', () => {
    expect(composeDescription({ ...FIELDS, familyCommonName: null })).toBe(
      'The Cape Fox is a mammal of the family Canidae. It is recorded in Africa.',
    );
  });

  it('names countries instead of continents when they are listed', () => {
    const countryNames = ['Angola', 'Botswana', 'Namibia'];
    expect(composeDescription({ ...FIELDS, countryNames })).toContain(
      'recorded in Angola, Botswana and Namibia.',
    );
  });

  it('omits the article before a possessive name', () => {
    expect(
      composeDescription({ ...FIELDS, commonName: "Blanford's Fox" }),
    ).toMatch(/^Blanford's Fox is/);
  });

  it('describes the range of a species extinct in the wild in the past tense', () => {
    expect(composeDescription({ ...FIELDS, iucnStatus: 'EW' })).toContain(
      'once lived in Africa',
    );
  });
});

describe('formatSize', () => {
  it('formats a range with what it measures', () => {
    expect(formatSize(SIZE, 'metric')).toEqual({
      label: 'Head and body',
      value: '45–90 cm',
      isApproximate: false,
    });
  });

  it('prefixes a mean with "about"', () => {
    expect(
      formatSize({ ...SIZE, sizeMinCm: 90, sizeKind: 'mean' }, 'metric')?.value,
    ).toBe('about 90 cm');
  });

  it('prefixes a maximum with "up to"', () => {
    expect(
      formatSize({ ...SIZE, sizeMinCm: null, sizeKind: 'maximum' }, 'metric')
        ?.value,
    ).toBe('up to 90 cm');
  });

  it('marks a model-written figure as approximate', () => {
    expect(
      formatSize({ ...SIZE, sizeSource: 'model-written' }, 'metric')
        ?.isApproximate,
    ).toBe(true);
  });

  it('converts to imperial units', () => {
    expect(formatSize(SIZE, 'imperial')?.value).toBe('18–35 in');
  });
});

describe('formatWeight', () => {
  it('returns null for an unknown weight', () => {
    const weight = {
      weightMinKg: null,
      weightMaxKg: null,
      weightKind: null,
      weightSource: null,
    };
    expect(formatWeight(weight, 'metric')).toBeNull();
  });
});

describe('source labels', () => {
  it('groups the facts that share a source', () => {
    const credits = listSourceCredits({
      taxonomySource: 'avilist',
      iucnSource: 'avilist',
      dietSource: 'avonet',
      sizeSource: null,
      weightSource: 'avonet',
    });
    expect(credits).toEqual([
      { facts: 'Names, status', label: 'AviList v2025' },
      { facts: 'Diet, weight', label: 'AVONET (Tobias et al. 2022)' },
    ]);
  });

  it("warns that AmphibiaWeb's status may be out of date", () => {
    expect(getStatusSourceLabel('amphibiaweb')).toContain('may be out of date');
  });
});
