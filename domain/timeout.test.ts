import {withTimeout} from './timeout';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('resolves to the result of a request that settles in time', async () => {
  await expect(withTimeout(Promise.resolve('result'), 100)).resolves.toBe(
    'result',
  );
});

it('rejects with the reason timeout when the request is still pending', async () => {
  const result = withTimeout(new Promise(() => {}), 100);
  jest.advanceTimersByTime(100);
  await expect(result).rejects.toMatchObject({reason: 'timeout'});
});
