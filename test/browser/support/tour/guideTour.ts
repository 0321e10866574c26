/** Visits the Guides tab, an article, a pocket guide and the search results. */
import type { Tour } from './Tour';

export async function visitGuideScreens(tour: Tour): Promise<void> {
  const { app } = tour;
  await tour.launchApp('/guides');
  await tour.reportStep('Guides');
  await tour.visitScreen(/^Measur/, 'GuideDetail article');
  await app.chooseOptions([/^Pocket/]);
  await tour.reportStep('Guides pocket guides');
  await tour.visitScreen(/PDF not saved$/, 'GuideDetail pocket guide');
  await app.page.getByLabel('Search guides').fill('snow');
  await app.page.getByRole('radiogroup').waitFor({ state: 'detached' });
  await tour.reportStep('Guides search results');
}
