import { expect, test } from './support/fixtures';
import { addTwoPhotos, drawPhoto, pickPhoto } from './support/progress-actions';

test.beforeEach(async ({ app }) => {
  await app.launchApp({ route: '/progress' });
  await app.selectOption('Photos');
});

/** Inserts an APP1 segment, where EXIF and GPS tags are stored, after the start-of-image marker. */
function addMetadata(jpeg: Buffer, text: string) {
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, text.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, Buffer.from(text), jpeg.subarray(2)]);
}

test('a photo is stored without its metadata', async ({ app }) => {
  await pickPhoto(app, addMetadata(await drawPhoto(app), 'GPSLatitude=40.7'), 'Take a photo');
  const storedText = await app
    .getButton(/^Photo, Today/)
    .locator('img')
    .evaluate(async (image: HTMLImageElement) => (await fetch(image.src)).text());
  expect(storedText).toContain('JFIF');
  expect(storedText).not.toContain('GPSLatitude');
});

test('two selected photos are compared with their dates, the earlier first', async ({ app }) => {
  await addTwoPhotos(app);
  await app.pressButton('Compare');
  await app.page.getByRole('checkbox', { name: 'Today' }).click();
  await app.page.getByRole('checkbox', { name: '10 Jan' }).click();
  await expect(app.page.getByRole('dialog', { name: 'Compare photos' })).toContainText(
    /10 Jan 2027\s*1 Feb 2027\s*22 days apart/,
  );
});

test('deleting a photo deletes its file', async ({ app }) => {
  await pickPhoto(app, await drawPhoto(app));
  await app.pressButton(/^Photo, Today/);
  await app.pressButton('Delete photo');
  await app.pressButton('Delete');
  await expect(app.getHeading('No photos to show')).toBeVisible();
  expect(await app.callApi('listFileNames')).toEqual([]);
});

test('a file that is not an image shows an error', async ({ app }) => {
  await pickPhoto(app, Buffer.from('not an image'));
  await expect(app.getHeading('Could not add the photo')).toBeVisible();
});

test('a denied camera permission offers the system settings', async ({ app }) => {
  await app.callApi('setDevState', { deniesCamera: true });
  await app.pressButton('Add photo');
  await app.pressButton('Take a photo');
  await expect(app.getButton('Open settings')).toBeVisible();
});
