import {createContext} from 'react';
import type {ReactNode} from 'react';

/** Drawn above each sheet, for content that the sheet's own window would cover. */
export const SheetOverlayContext = createContext<ReactNode>(null);
