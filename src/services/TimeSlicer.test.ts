import { CancellationError } from '../domain/errors';
import { TimeSlicer } from './TimeSlicer';

afterEach(() => jest.restoreAllMocks());

it('lets a timer run once the slice is used up', async () => {
  const now = jest.spyOn(performance, 'now').mockReturnValue(0);
  const slicer = new TimeSlicer();
  const timer = jest.fn();
  setTimeout(timer, 0);
  now.mockReturnValue(100);

  await slicer.yieldIfDue();

  expect(timer).toHaveBeenCalled();
});

it('stops a loop after the signal has fired', async () => {
  const controller = new AbortController();
  const loop = new TimeSlicer(controller.signal).forEach(Array(1000).fill(0), () =>
    controller.abort(),
  );
  await expect(loop).rejects.toThrow(CancellationError);
});
