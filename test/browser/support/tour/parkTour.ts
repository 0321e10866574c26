/** Visits the Parks tab, Nearby and everything that a park page opens. */
import type { Tour } from './Tour';

export async function visitParkScreens(tour: Tour): Promise<void> {
  const { app } = tour;
  await tour.launchApp('/parks');
  await tour.reportStep('Parks');
  await tour.openScreen('Nearby', 'NearbyParks');
  await tour.visitScreen('Open full-screen map', 'NearbyMap');
  await app.navigateBack();

  await app.page.getByLabel('Search parks or countries').fill('kruger');
  await app.pressButton(/^Kruger National Park/);
  await app.getButton(/^Show all/).waitFor();
  await tour.reportStep('ParkDetail');
  await tour.visitModal('Directions', 'ParkDetail directions sheet');
  await tour.openScreen(/^Show all/, 'ParkSpecies');
}
