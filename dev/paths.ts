import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');

/** The emulators' data between runs of `npm run dev`. */
export const DATA_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.data');

/** Generated files and logs, safe to delete. */
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
