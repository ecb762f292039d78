import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import {colors} from '../../helpers/colors';
import {fonts} from '../../helpers/typography';
import './base.css';

/** Loads the bundled fonts, exposes the colours as CSS variables and renders. */
export const mountPage = async (element: ReactNode): Promise<void> => {
  for (const [name, color] of Object.entries(colors)) {
    document.documentElement.style.setProperty(`--${name}`, color);
  }
  await Promise.all(
    Object.values(fonts).map(async name =>
      document.fonts.add(await new FontFace(name, `url(/${name}.ttf)`).load()),
    ),
  );
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('The page has no element with id "root"');
  }
  createRoot(container).render(element);
};
