/** Reads and updates the persisted settings. */
import { useCallback } from 'react';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { changeSettings, selectSettings } from '../store/settingsSlice';
import type { Settings } from '../types/settings';

type UpdateSettings = (changes: Partial<Settings>) => void;

/** Renders again only when the named setting changes. */
export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useAppSelector(state => selectSettings(state)[name]);
}

export function useUpdateSettings(): UpdateSettings {
  const dispatch = useAppDispatch();
  return useCallback(
    changes => {
      dispatch(changeSettings(changes));
    },
    [dispatch],
  );
}

export function useSettings(): {
  settings: Settings;
  updateSettings: UpdateSettings;
} {
  return {
    settings: useAppSelector(selectSettings),
    updateSettings: useUpdateSettings(),
  };
}
