/** Renders dev/icons/*.svg to the PNG files of both native projects. */
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {chromium} from '@playwright/test';
import {colors} from '../../helpers/colors';
import {ROOT_DIRECTORY} from '../server/paths';
import {findChromium} from '../server/prerequisites';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Rollsheet/Images.xcassets';

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SCALE_SUFFIXES = {'': 1, '@1.5x': 1.5, '@2x': 2, '@3x': 3, '@4x': 4};
const IOS_SCALE_SUFFIXES = {'': 1, '@2x': 2, '@3x': 3};

const BAR_ICONS = {
  folder: 'app/native/icons/projects',
  clapperboard: 'app/native/icons/log',
  'file-text': 'app/native/icons/reports',
  settings: 'app/native/icons/settings',
  x: 'adapters/native/icons/close',
};

const SQUARE_STYLE = `svg {background: ${colors.surface}}`;
const TILE_STYLE = `${SQUARE_STYLE} svg {border-radius: 25%}`;
/** Keeps the mark inside the central 66 of an adaptive icon's 108 dp. */
const ADAPTIVE_STYLE = 'svg {scale: 0.66}';

interface IconFile {
  source: string;
  outputPath: string;
  pixelSize: number;
  style: string;
}

const createMark = (
  outputPath: string,
  pixelSize: number,
  style: string,
): IconFile => ({source: 'mark', outputPath, pixelSize, style});

const ICON_FILES: IconFile[] = [
  createMark(`${IOS_ASSETS}/AppIcon.appiconset/AppIcon`, 1024, SQUARE_STYLE),
  ...Object.entries(IOS_SCALE_SUFFIXES).map(([suffix, scale]) =>
    createMark(
      `${IOS_ASSETS}/LaunchMark.imageset/LaunchMark${suffix}`,
      112 * scale,
      TILE_STYLE,
    ),
  ),
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => {
    const launcher = `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher`;
    return [
      createMark(launcher, 48 * scale, TILE_STYLE),
      createMark(`${launcher}_foreground`, 108 * scale, ADAPTIVE_STYLE),
      createMark(
        `${launcher}_monochrome`,
        108 * scale,
        `${ADAPTIVE_STYLE} #ring {display: none}`,
      ),
      createMark(
        `${ANDROID_RESOURCES}/drawable-${density}/launch_mark`,
        112 * scale,
        TILE_STYLE,
      ),
    ];
  }),
  ...Object.entries(BAR_ICONS).flatMap(([source, outputPath]) =>
    Object.entries(SCALE_SUFFIXES).map(([suffix, scale]) => ({
      source,
      outputPath: outputPath + suffix,
      pixelSize: 24 * scale,
      style: '',
    })),
  ),
];

const generateIcons = async (): Promise<void> => {
  const browser = await chromium.launch({executablePath: findChromium()});
  const page = await browser.newPage();
  for (const {source, outputPath, pixelSize, style} of ICON_FILES) {
    const svg = readFileSync(
      path.join(ROOT_DIRECTORY, `dev/icons/${source}.svg`),
      'utf8',
    );
    await page.setViewportSize({width: pixelSize, height: pixelSize});
    await page.setContent(
      `<style>body {margin: 0} svg {display: block} ${style}</style>${svg}`,
    );
    await page.screenshot({
      path: path.join(ROOT_DIRECTORY, `${outputPath}.png`),
      // The App Store refuses an icon with an alpha channel.
      omitBackground: style !== SQUARE_STYLE,
    });
  }
  await browser.close();
};

void generateIcons();
