/** Chooses the crops of a photo to classify, searching at a higher resolution when no animal fills it. */
import { resizeRegion } from '../image/resizeRegion';
import {
  CELL_SIDE,
  INPUT_SIDE,
  type MobileNet,
  type NetworkOutput,
} from '../pretrained/loadMobileNet';
import type { DecodedImage, ImageRegion } from '../types';
import { calculateAnimalLogOdds } from './imagenetClasses';
import { locateAnimal } from './locateAnimal';

/** The search runs when the whole photo's log odds of an animal are below this. */
const SEARCH_LOG_ODDS = 1.5;
/** Higher odds add no weight, so a close crop of fur does not outweigh the whole animal. */
const MAX_WEIGHT_LOG_ODDS = 2;
const SEARCH_CELL_COUNT = 196;
const MAX_SEARCH_CELLS_PER_SIDE = 28;

export interface View extends NetworkOutput {
  region: ImageRegion;
  input: DecodedImage;
  /** Relative to the other views of the photo. */
  weight: number;
}

async function createView(
  network: MobileNet,
  image: DecodedImage,
  region: ImageRegion,
): Promise<View> {
  const input = await resizeRegion(image, region, INPUT_SIDE, INPUT_SIDE);
  const output = await network.runInference(input);
  const logOdds = Math.min(
    calculateAnimalLogOdds(output.logits),
    MAX_WEIGHT_LOG_ODDS,
  );
  const weight =
    Math.exp(logOdds) * Math.sqrt(Math.max(region.width, region.height));
  return { ...output, region, input, weight };
}

function calculateSearchSide(side: number, otherSide: number): number {
  const cellCount = Math.round(
    Math.sqrt((SEARCH_CELL_COUNT * side) / otherSide),
  );
  return (
    CELL_SIDE * Math.min(Math.max(cellCount, 1), MAX_SEARCH_CELLS_PER_SIDE)
  );
}

/** The first view is the whole photo. */
export async function searchViews(
  network: MobileNet,
  image: DecodedImage,
): Promise<View[]> {
  const { width, height } = image;
  const region = { left: 0, top: 0, width, height };
  const cropView = (
    view: Pick<View, 'activationMap' | 'region'>,
  ): Promise<View> =>
    createView(network, image, locateAnimal(view.activationMap, view.region));

  const wholeView = await createView(network, image, region);
  const wideViews = [wholeView, await cropView(wholeView)];
  if (calculateAnimalLogOdds(wholeView.logits) >= SEARCH_LOG_ODDS) {
    return wideViews;
  }
  const searchInput = await resizeRegion(
    image,
    region,
    calculateSearchSide(width, height),
    calculateSearchSide(height, width),
  );
  const { activationMap } = await network.runInference(searchInput);
  const closeView = await cropView({ activationMap, region });
  return [...wideViews, closeView, await cropView(closeView)];
}
