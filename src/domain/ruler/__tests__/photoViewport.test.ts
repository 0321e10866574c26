import {
  constrainCamera,
  convertToPhoto,
  convertToScreen,
  zoomCamera,
} from '../photoViewport';

const PHOTO_SIZE = { width: 1200, height: 1600 };
const FITTED_CAMERA = { center: { x: 600, y: 800 }, zoom: 1 };
const PIXEL = { x: 400, y: 1000 };

function createViewport({ center, zoom }) {
  return {
    size: { width: 300, height: 400 },
    center,
    pointsPerPixel: zoom / 4,
  };
}

it('converts a pixel to the screen and back', () => {
  const viewport = createViewport({ center: { x: 500, y: 900 }, zoom: 2 });
  expect(convertToPhoto(convertToScreen(PIXEL, viewport), viewport)).toEqual(
    PIXEL,
  );
});

it('keeps the focal pixel at its screen position while zooming', () => {
  const zoomedCamera = zoomCamera(FITTED_CAMERA, 4, PIXEL, PHOTO_SIZE);
  expect(convertToScreen(PIXEL, createViewport(zoomedCamera))).toEqual(
    convertToScreen(PIXEL, createViewport(FITTED_CAMERA)),
  );
});

it('centers the whole photo at the minimum zoom', () => {
  expect(constrainCamera({ center: PIXEL, zoom: 0.5 }, PHOTO_SIZE)).toEqual(
    FITTED_CAMERA,
  );
});

it('stops a pan at the edges of the photo', () => {
  const { center } = constrainCamera(
    { center: { x: -50, y: 9000 }, zoom: 2 },
    PHOTO_SIZE,
  );
  expect(center).toEqual({ x: 300, y: 1200 });
});
