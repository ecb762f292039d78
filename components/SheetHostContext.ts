import noop from 'lodash/noop';
import {createContext} from 'react';

export interface SheetHost {
  /** False while another tab, screen or modal covers the screen. */
  isVisible: boolean;
  onSheetToggle: (isOpen: boolean) => void;
}

/** The screen that renders a sheet. */
export const SheetHostContext = createContext<SheetHost>({
  isVisible: true,
  onSheetToggle: noop,
});
