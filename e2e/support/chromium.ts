import { existsSync } from 'node:fs';
import path from 'node:path';

const FULL_BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findExecutable(names) {
  const directories = process.env.PATH.split(path.delimiter);
  const candidatePaths = names.flatMap((name) => directories.map((directory) => path.join(directory, name)));
  return candidatePaths.find((candidatePath) => existsSync(candidatePath));
}

/** Prefers the headless shell, which takes about a third of the full browser's CPU time. */
export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ?? findExecutable(['chromium-headless-shell', ...FULL_BROWSER_NAMES]);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
}

/** Prefers the full browser, since the headless shell has no PDF viewer. */
export function findFullChromium() {
  return findExecutable(FULL_BROWSER_NAMES) ?? findChromium();
}
