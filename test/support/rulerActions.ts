/** Steps of the ruler, for Jest tests. */
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { createGestureController } from 'react-native-gesture-handler/jest-utils';
import { IMAGE_SIZE, type Point } from './pinholeCamera';
import { createTestDevice, pressButton, renderApp } from './renderApp';

const POINTS_PER_PIXEL = 0.3;

function waitForFrame() {
  return act(() => new Promise(resolve => requestAnimationFrame(resolve)));
}

/** Reports a canvas that the fake camera's 3:4 photo fills exactly. */
export async function layOutCanvas() {
  const layout = {
    width: IMAGE_SIZE.width * POINTS_PER_PIXEL,
    height: IMAGE_SIZE.height * POINTS_PER_PIXEL,
  };
  await fireEventAsync(
    await screen.findByLabelText('The photo to measure'),
    'layout',
    { nativeEvent: { layout } },
  );
  // Reanimated takes up to two frames to derive the viewport.
  await waitForFrame();
  await waitForFrame();
}

export async function openRulerCamera(device = createTestDevice()) {
  await renderApp('/identify', device);
  await pressButton(/^AR ruler/);
  return device;
}

export async function openRulerEditor(device = createTestDevice()) {
  await openRulerCamera(device);
  await pressButton('Take photo');
  await layOutCanvas();
  return device;
}

function createTouchEvent({ x, y }: Point) {
  return {
    x: x * POINTS_PER_PIXEL,
    y: y * POINTS_PER_PIXEL,
    numberOfPointers: 1,
  };
}

export async function tapPixels(pixels: readonly Point[]) {
  for (const event of pixels.map(createTouchEvent)) {
    const gesture = createGestureController('ruler-tap');
    await act(async () => {
      gesture.begin(event);
      gesture.activate(event);
      gesture.end(event);
    });
  }
}

export async function dragMark(
  startPixel: Point,
  endPixel: Point,
  outcome: 'end' | 'cancel' = 'end',
) {
  const gesture = createGestureController('ruler-pan');
  await act(async () => {
    gesture.begin(createTouchEvent(startPixel));
    gesture.activate(createTouchEvent(startPixel));
    gesture.update(createTouchEvent(endPixel));
    gesture[outcome](createTouchEvent(endPixel));
  });
}

export function tiltDevice(device, tiltDegrees: number) {
  const tilt = (tiltDegrees * Math.PI) / 180;
  act(() =>
    device.motion.emitValue({ x: 0, y: Math.sin(tilt), z: Math.cos(tilt) }),
  );
}

export function queryReading(text: string) {
  return screen.queryByRole('status', { name: new RegExp(`^${text}`) });
}
