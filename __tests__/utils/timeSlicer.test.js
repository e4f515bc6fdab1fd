import { createTimeSlicer } from '../../src/utils/timeSlicer';

function createSlowTransform() {
  return jest.fn(value => {
    jest.setSystemTime(Date.now() + 60);
    return value * 2;
  });
}

test('yields once a slice is used up, then maps the rest', async () => {
  const transformItem = createSlowTransform();

  const mapping = createTimeSlicer().mapItems([1, 2, 3], transformItem);

  expect(transformItem).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(await mapping).toEqual([2, 4, 6]);
});

test('stops at the next slice after an abort', async () => {
  const abortController = new AbortController();
  const mapping = createTimeSlicer(abortController.signal).mapItems(
    [1, 2, 3],
    createSlowTransform(),
  );

  abortController.abort();
  jest.runAllTimers();

  await expect(mapping).rejects.toThrow('aborted');
});
