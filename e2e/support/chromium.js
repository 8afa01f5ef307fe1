import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

/** The headless shell first, as the whole browser also draws its own toolbars. */
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Undefined leaves Playwright to use its own download. */
export const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find(existsSync);

export const launchOptions = () => ({
  executablePath: findChromium(),
  args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
});
