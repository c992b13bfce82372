import { readFileSync } from 'node:fs';
import { getButton } from './app';

export const PHOTO_FILE = { name: 'Logo.png', mimeType: 'image/png', buffer: readFileSync('assets/icon.png') };
export const CSV_FILE = { name: 'Price list.csv', mimeType: 'text/csv', buffer: Buffer.from('item,price\nDesk,1240') };

/** Clicks a control that opens the browser's file chooser, and answers it. */
export async function chooseFiles(page, control, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await control.click();
  await (await fileChooser).setFiles(files);
}

export async function attachFiles(page, source: 'Photos' | 'File', files) {
  await getButton(page, 'Add a photo or file').click();
  await chooseFiles(page, getButton(page, source), files);
}

/** Presses the microphone and returns, with the pointer still down, once a second has been recorded. */
export async function holdMicrophone(page) {
  await getButton(page, 'Record a voice note').hover();
  await page.mouse.down();
  await page.getByRole('timer').filter({ hasNotText: '0:00' }).waitFor();
}

/** In a browser, expo-camera reports that it is ready before the video has a frame to capture. */
export function waitForCameraFrame(page) {
  return page.waitForFunction(() => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA);
}
