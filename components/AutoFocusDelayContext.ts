import {createContext} from 'react';

/** The milliseconds that an `autoFocus` input waits for its window to get focus. */
export const AutoFocusDelayContext = createContext(0);
