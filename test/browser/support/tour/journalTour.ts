/** Visits the journal, its editor and Settings. */
import { launchWithCamera } from './identifyTour';
import { USER_ENTRY_TEXT, type Tour } from './Tour';

export async function visitJournalScreens(tour: Tour): Promise<void> {
  const { app } = tour;
  await launchWithCamera(tour);
  await app.openTab('Journal');
  await tour.reportStep('Journal without entries');
  await app.pressButton('Add note');
  await tour.openScreen('Save', 'JournalEditor with a validation error');
  await app.pressButton(/^Choose an animal/);
  await app.page.getByRole('dialog').waitFor();
  await app.page.getByLabel('Search by name').fill('tiger');
  await tour.reportStep('JournalEditor species picker');
  await app.pressButton(/^Tiger, Mammal/);

  await app.page.getByLabel('Note', { exact: true }).fill(USER_ENTRY_TEXT);
  await app.pressButton('Add my position');
  await tour.openScreen('Camera', 'JournalCamera');
  await app.pressButton('Take photo');
  await tour.visitModal('Open photo 1', 'JournalEditor photo viewer');
  await tour.reportStep('JournalEditor');
  await app.pressButton('Save');
  await tour.visitModal(/^Filter by animal/, 'Journal filter sheet');
  await tour.reportStep('Journal');
}

export async function visitSettingsScreens(tour: Tour): Promise<void> {
  await tour.launchApp('/identify');
  await tour.openScreen('Settings', 'Settings');
  await tour.visitScreen(/^Backup and export/, 'Backup');
  await tour.visitScreen(/^Privacy/, 'Privacy');
  await tour.openScreen(/^Credits/, 'Credits');
}
