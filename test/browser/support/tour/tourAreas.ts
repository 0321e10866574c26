/** The parts of the tour. Each launches the app itself, and together they visit every screen. */
import { visitGuideScreens } from './guideTour';
import {
  visitRulerScreens,
  visitScanScreens,
  visitTrackScreens,
} from './identifyTour';
import { visitJournalScreens, visitSettingsScreens } from './journalTour';
import { visitParkScreens } from './parkTour';
import { visitAnimalScreens, visitSpeciesScreens } from './speciesTour';
import type { Tour } from './Tour';

export const TOUR_AREAS: Record<string, (tour: Tour) => Promise<void>> = {
  animals: visitAnimalScreens,
  species: visitSpeciesScreens,
  scan: visitScanScreens,
  ruler: visitRulerScreens,
  tracks: visitTrackScreens,
  parks: visitParkScreens,
  guides: visitGuideScreens,
  journal: visitJournalScreens,
  settings: visitSettingsScreens,
};
