import { COLLECTIONS } from '@fresh-sheet/domain/collections';
import { getPhotoId, resolvePhotoUrl } from '@fresh-sheet/domain/photos/photoUrl';
import {
  deleteReportContract,
  submitReportContract,
} from '@fresh-sheet/domain/reports/reportContracts';
import { encodePhoto } from '@fresh-sheet/functions/photos/encodePhoto';
import sharp from 'sharp';
import { db, readData } from '../support/adminClient';
import { FUNCTIONS_BASE_URL } from '../support/emulatorAddresses';
import { buildReportRequest } from '../support/submissionRequests';
import { createSignedInClient } from '../support/testClients';
import { TEST_JPEG_BASE64 } from '../support/testFiles';
import { createTestRink } from '../support/testRinks';
import { waitUntil } from '../support/waitUntil';

describe('encodePhoto', () => {
  function createImage(width: number, height: number, noise?: { sigma: number; mean: number }) {
    const fill = noise ? { noise: { type: 'gaussian' as const, ...noise } } : {};
    return sharp({ create: { width, height, channels: 3, background: 'white', ...fill } });
  }

  async function encodeImage(image: ReturnType<typeof sharp>) {
    return encodePhoto((await image.jpeg({ quality: 95 }).toBuffer()).toString('base64'));
  }

  it('applies the orientation and fits the photo in 1600 px', async () => {
    const { full } = await encodeImage(createImage(4000, 3000).withMetadata({ orientation: 6 }));

    expect(await sharp(full).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 1600,
    });
  });

  it('removes GPS tags', async () => {
    const image = createImage(64, 48).withExif({ IFD3: { GPSLatitude: '43/1 39/1 0/1' } });

    const { full } = await encodeImage(image);

    expect((await sharp(full).metadata()).exif).toBeUndefined();
  });

  it('fits incompressible noise in one Firestore document', async () => {
    const { full, thumbnail } = await encodeImage(
      createImage(1600, 1600, { mean: 128, sigma: 90 }),
    );

    expect(full.length + thumbnail.length).toBeLessThanOrEqual(1_000_000);
  });

  it.each([
    ['another format', Buffer.from('<svg width="9" height="9"/>').toString('base64')],
    ['a truncated JPEG', TEST_JPEG_BASE64.slice(0, 80)],
  ])('refuses %s', async (_description, base64) => {
    await expect(encodePhoto(base64)).rejects.toMatchObject({
      details: { errorCode: 'photo_unreadable' },
    });
  });
});

describe('the photo function', () => {
  async function postPhotoReport() {
    const [client, rink] = await Promise.all([createSignedInClient(), createTestRink()]);
    const request = buildReportRequest({
      expectedUid: client.user.id,
      rinkId: rink.id,
      photoBase64: TEST_JPEG_BASE64,
    });
    await client.call(submitReportContract, request);
    const reportReference = db.collection(COLLECTIONS.reports).doc(request.submissionId);
    const photoUrl: string = (await reportReference.get()).get('photoUrl');
    return { client, rink, reportReference, photoUrl };
  }

  function fetchPhoto(photoUrl: string) {
    return fetch(resolvePhotoUrl(FUNCTIONS_BASE_URL, photoUrl, 'thumbnail'));
  }

  function waitForStatus(photoUrl: string, expected: number) {
    return waitUntil(async () => expect((await fetchPhoto(photoUrl)).status).toBe(expected));
  }

  it('serves a JPEG that may be cached for an hour', async () => {
    const { photoUrl } = await postPhotoReport();

    const { headers } = await fetchPhoto(photoUrl);

    expect(headers.get('content-type')).toBe('image/jpeg');
    expect(headers.get('cache-control')).toBe('public, max-age=3600');
  });

  it('withholds the photo for as long as its report is hidden', async () => {
    const { reportReference, photoUrl } = await postPhotoReport();

    await reportReference.update({ status: 'hidden' });
    await waitForStatus(photoUrl, 404);

    await reportReference.update({ status: 'visible' });
    await waitForStatus(photoUrl, 200);
  });

  it('withholds the photo for as long as its rink is hidden', async () => {
    const { rink, photoUrl } = await postPhotoReport();
    const rinkReference = db.collection(COLLECTIONS.rinks).doc(rink.id);

    await rinkReference.update({ status: 'hidden' });
    await waitForStatus(photoUrl, 404);

    await rinkReference.update({ status: 'active' });
    await waitForStatus(photoUrl, 200);
  });

  it('keeps no bytes of a deleted report', async () => {
    const { client, reportReference, photoUrl } = await postPhotoReport();

    await client.call(deleteReportContract, { reportId: reportReference.id });

    await waitForStatus(photoUrl, 404);
    expect(await readData(COLLECTIONS.photos, getPhotoId(photoUrl))).toBeUndefined();
  });

  it('answers 404 for a malformed id', async () => {
    expect((await fetchPhoto('photo/__id__')).status).toBe(404);
  });
});
