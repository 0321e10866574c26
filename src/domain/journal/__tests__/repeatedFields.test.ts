import { createTestEntry } from '../../../../test/factories/journalEntry';
import { UNIDENTIFIED_SPECIES } from '../entrySpecies';
import { findRepeatedFields } from '../repeatedFields';

const PREVIOUS_ENTRY = createTestEntry({
  observedAt: '2025-01-10T09:00:00+01:00',
  substrate: 'snow',
});
const EMPTY_VALUES = {
  observedAt: '2025-01-10T09:20:00+01:00',
  species: null,
  substrate: null,
};

function findFields(values, previousEntry = PREVIOUS_ENTRY) {
  return findRepeatedFields(previousEntry, { ...EMPTY_VALUES, ...values });
}

it('returns the species and substrate of a recent entry', () => {
  expect(findFields({})).toMatchObject({
    species: { speciesId: 'vulpes-vulpes' },
    substrate: 'snow',
  });
});

it('returns nothing when the entries are over three hours apart', () => {
  expect(findFields({ observedAt: '2025-01-10T12:01:00+01:00' })).toEqual({
    species: null,
    substrate: null,
  });
});

it('returns the species for an unidentified entry', () => {
  expect(findFields({ species: UNIDENTIFIED_SPECIES }).species).not.toBeNull();
});

it('does not replace a selected species', () => {
  expect(
    findFields({ species: { speciesId: 'canis-lupus' } }).species,
  ).toBeNull();
});

it('does not replace a selected substrate', () => {
  expect(findFields({ substrate: 'mud' }).substrate).toBeNull();
});

it('does not copy an unidentified species', () => {
  expect(
    findFields({}, { ...PREVIOUS_ENTRY, ...UNIDENTIFIED_SPECIES }).species,
  ).toBeNull();
});
