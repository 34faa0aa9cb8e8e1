import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { z } from 'zod';
import { getServerUrl, getTestEnvironment, isAttached } from '../environments';

export const APP_URL = getServerUrl(getTestEnvironment(), 'metro');

// An attached Metro can be caught between two saves of one edit.
const ATTEMPT_COUNT = isAttached() ? 8 : 1;
const RETRY_DELAY_MS = 5000;

interface AppBundle {
  url: string;
  source: string;
}

async function downloadAppBundle(): Promise<AppBundle> {
  const html = await (await fetch(APP_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath === undefined) throw new Error(`${APP_URL} served a page without a script.`);
  const url = new URL(bundlePath.replaceAll('&amp;', '&'), APP_URL).href;

  for (let attempt = 1; ; attempt += 1) {
    const response = await fetch(url);
    if (response.ok) return { url, source: await response.text() };
    const { message } = z.object({ message: z.string() }).parse(await response.json());
    if (attempt === ATTEMPT_COUNT) throw new Error(`Metro cannot bundle the app: ${stripVTControlCharacters(message)}`);
    await sleep(RETRY_DELAY_MS);
  }
}

let appBundle: Promise<AppBundle> | undefined;

/** Downloaded once, so that every page of a run has the same code whatever is saved meanwhile. */
export function getAppBundle(): Promise<AppBundle> {
  return (appBundle ??= downloadAppBundle());
}
