/** Identification attempts by id. */
import { createSelector, type UnknownAction } from '@reduxjs/toolkit';
import {
  identifyAttemptSchema,
  type IdentifyAttempt,
} from '../types/identifyAttempt';
import { createCollection, findRecord } from './persistence/collection';
import type { RootState } from './types';

export const identifyAttemptsCollection = createCollection({
  name: 'identifyAttempts',
  version: 1,
  parseRecord: value => identifyAttemptSchema.parse(value),
});

export function upsertIdentifyAttempt(attempt: IdentifyAttempt): UnknownAction {
  return identifyAttemptsCollection.upsertRecords({ [attempt.id]: attempt });
}

export const removeIdentifyAttempts = identifyAttemptsCollection.removeRecords;

export function selectIdentifyAttempt(
  state: RootState,
  attemptId: string,
): IdentifyAttempt | undefined {
  return findRecord(state.identifyAttempts, attemptId);
}

/** Newest first. */
export const selectIdentifyAttempts = createSelector(
  (state: RootState) => state.identifyAttempts.records,
  (records): IdentifyAttempt[] =>
    Object.values(records).sort(
      (left, right) => Date.parse(right.createdAt) - Date.parse(left.createdAt),
    ),
);
