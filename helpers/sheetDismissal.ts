/**
 * iOS ignores a request to present or dismiss a view controller while another
 * one is closing. Every sheet, modal screen and system dialog is one.
 */
import {Platform} from 'react-native';

const SHEET_DISMISSAL_MS = 100;

let lastDismissalTime = -Infinity;

export const recordSheetDismissal = (): void => {
  lastDismissalTime = performance.now();
};

export const isSheetDismissing = (): boolean =>
  Platform.OS === 'ios' &&
  performance.now() - lastDismissalTime < SHEET_DISMISSAL_MS;

/**
 * Waits whether or not a sheet is closing yet: the caller's handler may have
 * closed one in a state update that React has not committed.
 */
export const waitForSheetDismissal = async (): Promise<void> => {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve => setTimeout(resolve, SHEET_DISMISSAL_MS));
  }
};
