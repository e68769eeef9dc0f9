import { act, renderHook } from '@testing-library/react-native';

import { useTaskProgress } from '../useTaskProgress';

beforeEach(() => jest.useFakeTimers());

async function runSlowTask(onProgress) {
  jest.advanceTimersByTime(100);
  await onProgress(0.5);
  await onProgress(1);
  return 'result';
}

async function startSlowTask() {
  const hook = renderHook(useTaskProgress);
  let outcome;
  await act(async () => {
    outcome = hook.result.current.runTask(runSlowTask);
  });
  return { ...hook, outcome };
}

it('pauses a task that exceeds its time slice and shows its progress', async () => {
  const { result } = await startSlowTask();

  expect(result.current.progress).toBe(0.5);
});

it('clears the progress when the task ends', async () => {
  const { result, outcome } = await startSlowTask();
  await act(() => jest.advanceTimersByTimeAsync(1));

  expect([await outcome, result.current.progress]).toEqual(['result', null]);
});

it('cancels the task on unmount', async () => {
  const { unmount, outcome } = await startSlowTask();
  unmount();
  await jest.advanceTimersByTimeAsync(1);

  expect(await outcome).toBeUndefined();
});
