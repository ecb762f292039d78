import {ServerClock} from './ServerClock';

const SERVER_TIME = Date.UTC(2027, 0, 14);

const createSynchronisedClock = async () => {
  const record = {clockOffsetMs: 0};
  const account = {
    getRecord: () => record,
    updateRecord: async changes => Object.assign(record, changes),
  };
  const callFunction = jest.fn(async () => ({serverTime: SERVER_TIME}));
  const clock = new ServerClock(account, {callFunction});
  await clock.synchronise();
  return {clock, callFunction};
};

beforeEach(() => {
  jest.useFakeTimers({now: SERVER_TIME});
});

test('measures again after the device clock is set forward', async () => {
  const {clock} = await createSynchronisedClock();
  jest.setSystemTime(SERVER_TIME + 180_000);

  await clock.synchronise();

  expect(clock.getNow()).toBe(SERVER_TIME);
});

test('does not measure again when time only passes', async () => {
  const {clock, callFunction} = await createSynchronisedClock();
  jest.advanceTimersByTime(180_000);

  await clock.synchronise();

  expect(callFunction).toHaveBeenCalledTimes(1);
});
