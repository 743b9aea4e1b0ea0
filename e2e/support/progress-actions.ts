import { readFile } from 'node:fs/promises';
import type { AppDriver } from './app-driver';

/** Returns a portrait JPEG of a plain figure whose torso is `torsoWidth` px wide. */
export async function drawPhoto({ page }: AppDriver, torsoWidth = 280) {
  const dataUrl = await page.evaluate((width) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 600, height: 800 });
    const context = canvas.getContext('2d');
    context.fillStyle = '#d8d2c8';
    context.fillRect(0, 0, 600, 800);
    context.fillStyle = '#7d8b94';
    context.arc(300, 190, 80, 0, 2 * Math.PI);
    context.roundRect(300 - width / 2, 290, width, 600, 100);
    context.fill();
    return canvas.toDataURL('image/jpeg');
  }, torsoWidth);
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

/** Picks `buffer` on the Photos tab. */
export async function pickPhoto(app: AppDriver, buffer: Buffer, source = 'Choose from library') {
  await app.pressButton('Add photo');
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton(source);
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

/** Adds a photo dated 10 January and one dated today, on the Photos tab. */
export async function addTwoPhotos(app: AppDriver) {
  await pickPhoto(app, await drawPhoto(app, 340));
  await app.pressButton(/^Photo, Today/);
  await app.selectDate('Date', 10, -1);
  await app.pressButton('Save');
  await pickPhoto(app, await drawPhoto(app));
  await app
    .getButton(/^Photo,/)
    .nth(1)
    .waitFor();
}

/** Exports from Settings, and returns the ZIP file that reaches the share service. */
export async function exportArchive(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.pressButton(/^Export CSV/);
  return readFile(await (await download).path());
}

/** Passes both confirmations of "Delete all data" in Settings. */
export async function deleteAllData(app: AppDriver) {
  await app.pressButton('Delete all data');
  await app.pressButton('Continue');
  await app.pressButton('Delete everything');
}
