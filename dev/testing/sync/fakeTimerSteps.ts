/// <reference types="jest" />
import type {SimulatedDevice} from './SimulatedDevice';

/** Runs the fake timers that are due within `durationMs`, and their promises. */
export const advanceTime = (durationMs = 0): Promise<void> =>
  jest.advanceTimersByTimeAsync(durationMs);

export const reconnectDevice = async (
  device: SimulatedDevice,
): Promise<void> => {
  device.setOnline(true);
  await advanceTime();
};
