import { act, renderHook } from '@testing-library/react-native';

import { usePolledValue } from '../usePolledValue';

jest.mock('../useIsScreenVisible', () => ({ useIsScreenVisible: () => true }));

const INTERVAL_MS = 1000;

/** Starts two overlapping reads, and returns the functions that resolve them. */
function renderOverlappingReads() {
  jest.useFakeTimers();
  const resolvers: ((value: string) => void)[] = [];
  const read = () => new Promise<string>((resolve) => resolvers.push(resolve));
  const { result } = renderHook(() => usePolledValue({ read, intervalMs: INTERVAL_MS }));
  jest.advanceTimersByTime(INTERVAL_MS);
  const resolveRead = (readIndex: number, value: string) =>
    act(() => Promise.resolve(resolvers[readIndex]?.(value)));
  return { result, resolveRead };
}

it('ignores a read that resolves after a newer one', async () => {
  const { result, resolveRead } = renderOverlappingReads();

  await resolveRead(1, 'newer');
  await resolveRead(0, 'older');

  expect(result.current.value).toBe('newer');
});

it('applies a read that takes longer than the interval', async () => {
  const { result, resolveRead } = renderOverlappingReads();

  await resolveRead(0, 'slow');

  expect(result.current.value).toBe('slow');
});
