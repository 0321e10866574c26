/** Visits the first-run screen, the Animals tab and everything that a species page opens. */
import { renderPdf } from '../../../../publisher/media/renderPdf';
import type { Tour } from './Tour';

/** The preview's server loads all of content/ for its first PDF, which takes seconds. */
async function mockPdfDownloads({ app }: Tour): Promise<void> {
  const body = await renderPdf({ title: 'Status' }, document =>
    document.text('Vulnerable'),
  );
  await app.page.route('**/*.pdf', route => route.fulfill({ body }));
}

export async function visitAnimalScreens(tour: Tour): Promise<void> {
  const { app } = tour;
  await tour.launchApp('/animals', {
    settings: { hasCompletedOnboarding: false },
  });
  await tour.reportStep('Welcome');
  await tour.openScreen('Start exploring', 'Animals');
  await tour.visitModal('Filters', 'Animals filter sheet');
  await app.page.getByRole('checkbox', { name: 'Near me' }).click();
  await tour.reportStep('LocationPicker');
  await app.pressButton('Use my position');
  await app.page.getByLabel('Search animals').fill('qqqq');
  await app.getButton('Clear filters').waitFor();
  await tour.reportStep('Animals without matches');
}

export async function visitSpeciesScreens(tour: Tour): Promise<void> {
  const { app } = tour;
  await tour.launchApp('/species/acinonyx-jubatus');
  await app.getButton('Life size').waitFor();
  if (tour.isOnline) {
    await app.pressButton(/^Play Call/);
    await app.getButton(/^Pause Call/).waitFor();
    await app
      .getButton(/on YouTube$/)
      .first()
      .click();
  }
  await tour.reportStep('SpeciesDetail');
  await tour.visitScreen('Journal', 'SpeciesJournal');
  await tour.openScreen('Life size', 'LifeSize calibration');
  await tour.visitScreen('Done', 'LifeSize');
  await tour.visitScreen('Open full-screen map', 'RangeMap');
  await mockPdfDownloads(tour);
  await tour.openScreen('Status PDF', 'PdfViewer');
}
