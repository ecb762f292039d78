import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'build');
/** The emulators' data between runs of `npm run dev`. */
export const DEV_DATA_DIRECTORY = path.join(ROOT_DIRECTORY, '.dev-data');
