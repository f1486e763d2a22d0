import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  createImage,
  createServiceFixture,
  type ServiceFixture,
} from '../../../test/field-service.js';
import type { SignedInClient } from '../../../test/test-server.js';
import { DAY_MS, HOUR_MS } from '../../time/durations.js';
import { MAX_PHOTO_BYTES } from './convert-image.js';
import { UNATTACHED_PHOTO_RETENTION_MS } from './photo-cleanup.js';
import { writePhotoFiles } from './photo-files.js';

async function fetchMetadata({ server }: ServiceFixture, client: SignedInClient, path: string) {
  const response = await fetch(`${server.url}/photos/${path}`, {
    headers: { Authorization: `Bearer ${client.token}` },
  });
  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  return sharp(await response.arrayBuffer()).metadata();
}

function listPhotoFiles({ server }: ServiceFixture) {
  return readdirSync(server.context.config.dataDirectory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile() && !entry.name.match(/\.(sqlite|lock)/))
    .map(entry => entry.name);
}

test('a photo is stored upright and without EXIF, with a thumbnail', async () => {
  const fixture = await createServiceFixture();
  const image = await createImage(1200, 800)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '28/1 6/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect((await sharp(image).metadata()).exif).toBeDefined();

  const { key } = (await fixture.putPhoto(fixture.operator, image)).body;

  const full = await fetchMetadata(fixture, fixture.operator, key);
  expect([full.width, full.height, full.exif, full.orientation]).toEqual([
    800,
    1200,
    undefined,
    undefined,
  ]);
  const thumbnail = await fetchMetadata(fixture, fixture.operator, `${key}?size=thumbnail`);
  expect([thumbnail.height, thumbnail.exif]).toEqual([400, undefined]);
});

test('PNG and WebP are accepted, also above the JSON body limit', async () => {
  const { operator, putPhoto } = await createServiceFixture();
  const png = await createImage(600, 600).png({ compressionLevel: 0 }).toBuffer();
  expect(png.length).toBeGreaterThan(256 * 1024);

  expect((await putPhoto(operator, png)).status).toBe(201);
  expect((await putPhoto(operator, await createImage().webp().toBuffer())).status).toBe(201);
});

test('anything but a complete JPEG, PNG or WebP image is refused and leaves no file', async () => {
  const fixture = await createServiceFixture();
  const noise = { type: 'gaussian', mean: 128, sigma: 30 } as const;
  const jpeg = await sharp({
    create: { width: 400, height: 400, channels: 3, background: 'black', noise },
  })
    .jpeg()
    .toBuffer();
  const bodies = {
    empty: Buffer.alloc(0),
    text: Buffer.from('not an image'),
    svg: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    gif: await createImage().gif().toBuffer(),
    truncated: jpeg.subarray(0, jpeg.length / 2),
  };

  for (const [name, body] of Object.entries(bodies)) {
    expect(await fixture.putPhoto(fixture.operator, body), name).toMatchObject({
      status: 415,
      body: { code: 'photo_invalid' },
    });
  }
  expect(listPhotoFiles(fixture)).toEqual([]);
});

test('a file over 15 MB is refused with 413', async () => {
  const { operator, putPhoto } = await createServiceFixture();

  expect(await putPhoto(operator, Buffer.alloc(MAX_PHOTO_BYTES + 1))).toMatchObject({
    status: 413,
    body: { code: 'body_too_large', maxBytes: MAX_PHOTO_BYTES },
  });
});

test('an image over 60 megapixels is refused from its header', async () => {
  const { operator, putPhoto } = await createServiceFixture();
  const image = await createImage().jpeg().toBuffer();
  const frameHeaderOffset = image.indexOf(Buffer.from([0xff, 0xc0]));
  image.writeUInt16BE(8000, frameHeaderOffset + 5);
  image.writeUInt16BE(8000, frameHeaderOffset + 7);

  expect(await putPhoto(operator, image)).toMatchObject({
    status: 413,
    body: { code: 'photo_too_many_pixels', maxMegapixels: 60 },
  });
});

test('simultaneous uploads of one id, in either case, store one photo', async () => {
  const fixture = await createServiceFixture();
  const id = randomUUID();

  const keys = await Promise.all(
    [id, id, id.toUpperCase()].map(value => fixture.uploadPhoto(fixture.operator, value)),
  );

  expect(keys).toEqual([id, id, id]);
  expect(listPhotoFiles(fixture).sort()).toEqual([`${id}.full.jpg`, `${id}.thumbnail.jpg`]);
});

test("another user can neither replace nor attach someone's photo", async () => {
  const { operator, technician, uploadPhoto, putPhoto, postRequest } = await createServiceFixture();
  const key = await uploadPhoto(technician);

  const image = await createImage().jpeg().toBuffer();
  expect((await putPhoto(operator, image, key)).body).toMatchObject({ code: 'client_id_in_use' });
  expect((await postRequest({ photoKeys: [key] })).body).toMatchObject({
    code: 'photo_not_uploaded',
  });
});

test("a photo is read by its uploader, then by the request's readers, then by its technician", async () => {
  const { operator, dispatcher, technician, ...fixture } = await createServiceFixture();
  const key = await fixture.uploadPhoto(operator);
  const getStatuses = () =>
    Promise.all(
      [operator, dispatcher, technician].map(
        async client => (await client.get(`/photos/${key}`)).status,
      ),
    );

  expect(await getStatuses()).toEqual([200, 404, 404]);
  const request = await fixture.createRequest({ photoKeys: [key] });
  await fixture.createOrder({ type: 'patrol' });
  expect(await getStatuses()).toEqual([200, 200, 404]);
  await fixture.createOrder({ requestId: request.id });
  expect(await getStatuses()).toEqual([200, 200, 200]);
});

test('an upload that was never attached is deleted after the retention time', async () => {
  const fixture = await createServiceFixture();
  const { server, operator } = fixture;
  const attachedKey = await fixture.uploadPhoto(operator);
  await fixture.createRequest({ photoKeys: [attachedKey] });
  await fixture.uploadPhoto(operator);

  await server.restart(UNATTACHED_PHOTO_RETENTION_MS);
  server.clock.advance(HOUR_MS);

  await expect
    .poll(() => listPhotoFiles(fixture).sort())
    .toEqual([`${attachedKey}.full.jpg`, `${attachedKey}.thumbnail.jpg`]);
});

test("deleting a station deletes its photos' files", async () => {
  const fixture = await createServiceFixture();
  const { operator, station } = fixture;
  await fixture.createRequest({ photoKeys: [await fixture.uploadPhoto(operator)] });

  await operator.delete(`/stations/${station.id}?name=${station.name}`);

  await expect.poll(() => listPhotoFiles(fixture)).toEqual([]);
});

test('files without a row are deleted, and an upload that waits for its request is kept', async () => {
  const fixture = await createServiceFixture();
  const { server, operator } = fixture;
  const waitingKey = await fixture.uploadPhoto(operator);
  const orphanedId = waitingKey.slice(0, 2) + randomUUID().slice(2);
  const images = { full: Buffer.of(1), thumbnail: Buffer.of(1) };
  await writePhotoFiles(server.context.config.dataDirectory, orphanedId, images);

  server.clock.advance(DAY_MS);

  await expect
    .poll(() => listPhotoFiles(fixture).sort())
    .toEqual([`${waitingKey}.full.jpg`, `${waitingKey}.thumbnail.jpg`]);
});
