import {createFaultInjector} from './faultInjector';

test('failNextCall rejects one call only', async () => {
  const faults = createFaultInjector();
  faults.failNextCall('write');

  await expect(faults.applyFaults('write')).rejects.toThrow('write');
  await expect(faults.applyFaults('write')).resolves.toBeUndefined();
});

test('failCalls rejects every call until clear', async () => {
  const faults = createFaultInjector();
  faults.failCalls('write');

  await expect(faults.applyFaults('write')).rejects.toThrow('write');
  await expect(faults.applyFaults('write')).rejects.toThrow('write');
  faults.clear();
  await expect(faults.applyFaults('write')).resolves.toBeUndefined();
});

test('suspendCalls holds a call until it is resumed', async () => {
  const faults = createFaultInjector();
  const onSettled = jest.fn();
  const resume = faults.suspendCalls('write');

  const call = faults.applyFaults('write').then(onSettled);
  await faults.applyFaults('read');
  expect(onSettled).not.toHaveBeenCalled();

  resume();
  await call;
  expect(onSettled).toHaveBeenCalled();
});
