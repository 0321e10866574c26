import { act, renderHook } from '@testing-library/react-native';
import { TILE_MAP_TIMEOUT_MS, useTileMapStatus } from '../useTileMapStatus';

jest.useFakeTimers();

it('is unavailable when the map has not loaded by the timeout', () => {
  const { result } = renderHook(() => useTileMapStatus(true));
  act(() => jest.advanceTimersByTime(TILE_MAP_TIMEOUT_MS));
  expect(result.current.status).toBe('unavailable');
});

it('stays loaded after the timeout', () => {
  const { result } = renderHook(() => useTileMapStatus(true));
  act(result.current.handleLoad);
  act(() => jest.advanceTimersByTime(TILE_MAP_TIMEOUT_MS));
  expect(result.current.status).toBe('loaded');
});

it('is loaded when the map loads after a tile error', () => {
  const { result } = renderHook(() => useTileMapStatus(true));
  act(result.current.handleError);
  act(result.current.handleLoad);
  expect(result.current.status).toBe('loaded');
});
