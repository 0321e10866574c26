import fc from 'fast-check';
import {
  createTestDraft,
  createTestEntry,
} from '../../../../test/factories/journalEntry';
import type { JournalFormValues } from '../../../types/journal';
import {
  applyObservation,
  convertEntryToFormValues,
  convertFormValuesToContent,
  journalFormSchema,
} from '../journalForm';

function listInvalidFields(changes: Partial<JournalFormValues>) {
  const { error } = journalFormSchema.safeParse(
    createTestDraft(createTestEntry(), changes).values,
  );
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

describe('journalFormSchema', () => {
  it.each<[string, Partial<JournalFormValues>]>([
    ['a missing species', { species: null }],
    ['text of 5,001 characters', { text: 'a'.repeat(5001) }],
    ['a future date', { observedAt: '2999-01-01T00:00:00+00:00' }],
    ['a non-numeric length', { printLength: 'large' }],
    ['a negative width', { printWidth: '-4' }],
    ['a zero stride', { stride: '0' }],
  ])('reports %s on its own field', (_description, changes) => {
    expect(listInvalidFields(changes)).toEqual(Object.keys(changes));
  });

  it('counts an emoji as one character', () => {
    expect(listInvalidFields({ text: '🦊'.repeat(5000) })).toEqual([]);
  });
});

it('preserves a stored length through an edit in inches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 10_000 }), tenthsOfMm => {
      const entry = createTestEntry({ printLengthMm: tenthsOfMm / 10 });
      const content = convertFormValuesToContent(
        convertEntryToFormValues(entry, 'imperial'),
      );
      expect(content.printLengthMm).toBe(entry.printLengthMm);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('changes only the fields that an observation carries', () => {
  const { values } = createTestDraft(
    createTestEntry({ lat: 1, lon: 2, printWidthMm: 40, gait: 'trot' }),
  );
  expect(
    applyObservation(values, { source: 'ruler', printLengthMm: 55 }),
  ).toEqual({ ...values, printLength: '55' });
});
