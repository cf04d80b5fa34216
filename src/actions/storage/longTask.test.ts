import { AbortError, mapWithProgress } from './longTask';

jest.useFakeTimers();

test('progress is reported once per time slice', async () => {
  const onProgress = jest.fn();

  const task = mapWithProgress(
    [1, 2, 3, 4, 5],
    { onProgress },
    () => new Promise((resolve) => setTimeout(resolve, 25)),
  );
  await Promise.all([task, jest.runAllTimersAsync()]);

  expect(onProgress.mock.calls.flat()).toEqual([
    { completedCount: 2, totalCount: 5 },
    { completedCount: 4, totalCount: 5 },
  ]);
});

test('no item is mapped after the signal is aborted', async () => {
  const controller = new AbortController();
  const mapItem = jest.fn(async () => controller.abort());

  await expect(mapWithProgress([1, 2], { signal: controller.signal }, mapItem)).rejects.toThrow(AbortError);
  expect(mapItem).toHaveBeenCalledTimes(1);
});
