import {encode} from 'fast-png';
import type {AppDriver} from './AppDriver';

const LOGO_SIZE = 800;
const NAVY = [16, 42, 94, 255];

/** A navy ring on transparent black, larger than the stored logo. */
export const buildRingPng = (): Buffer => {
  const data = new Uint8Array(LOGO_SIZE * LOGO_SIZE * 4);
  for (let index = 0; index < LOGO_SIZE * LOGO_SIZE; index++) {
    const x = (index % LOGO_SIZE) / LOGO_SIZE - 0.5;
    const y = Math.floor(index / LOGO_SIZE) / LOGO_SIZE - 0.5;
    if (Math.abs(Math.hypot(x, y) - 0.28) < 0.08) {
      data.set(NAVY, index * 4);
    }
  }
  return Buffer.from(encode({width: LOGO_SIZE, height: LOGO_SIZE, data}));
};

/** Picks `bytes` as the logo in the open Project Editor. */
export const pickLogo = async (
  app: AppDriver,
  bytes: Buffer,
): Promise<void> => {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.screen.getByRole('button', {name: /^(Choose|Change) logo/}).click();
  await (
    await fileChooser
  ).setFiles({name: 'logo.png', mimeType: 'image/png', buffer: bytes});
};
