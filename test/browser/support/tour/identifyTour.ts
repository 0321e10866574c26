/** Visits the Identify tab: the scan, the ruler and the offline tools. */
import { DEFAULT_REFERENCE } from '../../../../src/domain/ruler/references';
import { createGeotaggedPhotoFile } from '../../../factories/geotaggedPhoto';
import { createScene, listScenePixels } from '../../../support/rulerScenes';
import { RulerPage } from '../RulerPage';
import type { Tour } from './Tour';

const SCENE = createScene(DEFAULT_REFERENCE);

/** Opens the Identify tab, with a footprint and a coin in front of the camera. */
export async function launchWithCamera(tour: Tour): Promise<RulerPage> {
  const ruler = new RulerPage(tour.app);
  await ruler.launchWithScene(SCENE, tour.createLaunchOptions());
  return ruler;
}

async function scanCameraPhoto(tour: Tour): Promise<void> {
  const { app } = tour;
  await tour.openScreen('Scan print', 'CameraScan');
  await app.pressButton('Take photo');
  await app.getButton('Print').waitFor();
  await tour.reportStep('ScanFraming');
  tour.setScanScenario('failure');
  await tour.openScreen('Print', 'ScanResult failure');
  tour.setScanScenario('closeCandidates');
  await tour.visitScreen('Retry', 'ScanResult');
  await app.navigateBack();
  await app.navigateBack();
}

async function scanGalleryPhoto(tour: Tour): Promise<void> {
  const photoFile = await createGeotaggedPhotoFile(800, 600);
  await tour.app.chooseFiles('Photo from gallery', photoFile);
  tour.setScanScenario('group');
  await tour.openScreen('Print', 'ScanResult taxon');
  await tour.openScreen(/^Dog family, 86%/, 'TaxonMembers');
}

export async function visitScanScreens(tour: Tour): Promise<void> {
  await launchWithCamera(tour);
  await tour.reportStep('Identify');
  await tour.app.changePreviewSettings({ isOffline: true });
  await tour.visitScreen('Scan print', 'ScanUnavailable');
  if (tour.isOnline) {
    await tour.app.changePreviewSettings({ isOffline: false });
    await scanCameraPhoto(tour);
    await scanGalleryPhoto(tour);
  }
}

export async function visitRulerScreens(tour: Tour): Promise<void> {
  const ruler = await launchWithCamera(tour);
  await tour.openScreen(/^AR ruler/, 'Ruler camera');
  await tour.app.pressButton('Take photo');
  await ruler.canvas.waitFor();
  await tour.reportStep('Ruler calibration');
  await tour.visitModal(/^Change the scale/, 'Ruler reference sheet');
  await ruler.setMarks(listScenePixels(SCENE));
  await tour.reportStep('Ruler reading');
  await tour.openScreen(/^Animals that fit/, 'RulerMatches');
}

export async function visitTrackScreens(tour: Tour): Promise<void> {
  const { app } = tour;
  await tour.launchApp('/identify');
  await tour.visitScreen(/^Footprint gallery/, 'FootprintGallery');
  await tour.openScreen(/^Quick identify/, 'QuickIdentify');
  await app.chooseOptions(['Mammal', /^Large/, /^Carnivore/]);
  await tour.visitScreen('Show matches', 'TraitMatches');
  await app.navigateBack();

  await tour.openScreen(/^Print key/, 'FootprintKey');
  await app.chooseOptions(['Oval paw', '4 toes', 'Claw marks']);
  await app.page.getByRole('textbox', { name: 'Length' }).fill('65 mm');
  await tour.reportStep('FootprintKey ranking');
  await tour.openScreen('Compare', 'Compare');
}
