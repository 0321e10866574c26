/** Routes of the journal and Settings. */
import BackupScreen from '../../screens/BackupScreen';
import CreditsScreen from '../../screens/CreditsScreen';
import JournalCameraScreen from '../../screens/JournalCameraScreen';
import JournalEditorScreen from '../../screens/JournalEditorScreen';
import JournalScreen from '../../screens/JournalScreen';
import PrivacyScreen from '../../screens/PrivacyScreen';
import SettingsScreen from '../../screens/SettingsScreen';
import SpeciesJournalScreen from '../../screens/SpeciesJournalScreen';
import type { Observation } from '../../types/observation';
import type { RouteTable } from '../types';

export type JournalParamList = {
  Journal: { isSavedNoticeVisible?: boolean } | undefined;
  SpeciesJournal: { speciesId: string; isSavedNoticeVisible?: boolean };
  JournalEditor: {
    entryId?: string;
    speciesId?: string;
    observation?: Observation;
  };
  JournalCamera: { entryId: string };
  Backup: undefined;
  Settings: undefined;
  Privacy: undefined;
  Credits: undefined;
};

export const journalRoutes: RouteTable<JournalParamList> = {
  Journal: { getComponent: () => JournalScreen, options: { title: 'Journal' } },
  SpeciesJournal: {
    getComponent: () => SpeciesJournalScreen,
    options: { title: 'Journal' },
  },
  JournalEditor: {
    getComponent: () => JournalEditorScreen,
    options: { title: 'Note', headerTitleAlign: 'center' },
    hidesTabBar: true,
  },
  JournalCamera: {
    getComponent: () => JournalCameraScreen,
    options: { title: 'Take a photo' },
    hidesTabBar: true,
  },
  Backup: {
    getComponent: () => BackupScreen,
    options: { title: 'Backup and export' },
  },
  Settings: {
    getComponent: () => SettingsScreen,
    options: { title: 'Settings' },
  },
  Privacy: { getComponent: () => PrivacyScreen, options: { title: 'Privacy' } },
  Credits: {
    getComponent: () => CreditsScreen,
    options: { title: 'Credits' },
  },
};
