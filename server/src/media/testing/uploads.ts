import { randomBytes } from 'node:crypto';
import { request } from 'node:http';
import sharp from 'sharp';

export const blank = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: '#2255cc' } });
export const PHOTO = await blank(1200, 800)
  .withExif({ IFD0: { Artist: 'A reef keeper' } })
  .withMetadata({ orientation: 6 })
  .jpeg()
  .toBuffer();
export const VIDEO = Buffer.concat([
  Buffer.from('\0\0\0 ftypisom'),
  randomBytes(200_000),
]);

export const FILE_PART_HEAD =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="big"\r\n\r\n';

export function mediaForm(bytes, { name = 'reef.jpg', id, thumbnail } = {}) {
  const form = new FormData();
  if (id) form.append('id', id);
  form.append('file', new Blob([bytes]), name);
  if (thumbnail) form.append('thumbnail', new Blob([thumbnail]), 'still.jpg');
  return form;
}

/** A request that has got as far as the first byte of its file. */
export function beginUpload(server, user, headers = {}) {
  const sending = request(`${server.url}/media`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${user.session.accessToken}`,
      'content-type': 'multipart/form-data; boundary=x',
      ...headers,
    },
  }).on('error', () => {});
  sending.write(FILE_PART_HEAD);
  return sending;
}
