/** Favorite parks by park id. */
import { createSelector } from '@reduxjs/toolkit';
import { favoriteSchema } from '../types/favorite';
import { createCollection, findRecord } from './persistence/collection';
import type { AppThunk, RootState } from './types';

export const favoritesCollection = createCollection({
  name: 'favorites',
  version: 1,
  parseRecord: value => favoriteSchema.parse(value),
});

/** Select this in each row, so that a toggle renders only that row again. */
export function selectIsFavorite(state: RootState, parkId: string): boolean {
  return findRecord(state.favorites, parkId) !== undefined;
}

export const selectFavoriteParkIds = createSelector(
  (state: RootState) => state.favorites.records,
  (records): ReadonlySet<string> => new Set(Object.keys(records)),
);

export function toggleFavorite(parkId: string): AppThunk {
  return (dispatch, getState) => {
    if (selectIsFavorite(getState(), parkId)) {
      dispatch(favoritesCollection.removeRecords([parkId]));
      return;
    }
    const favorite = { parkId, addedAt: new Date().toISOString() };
    dispatch(favoritesCollection.upsertRecords({ [parkId]: favorite }));
  };
}
