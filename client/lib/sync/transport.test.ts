import { create } from 'axios';
import { gunzipSync, gzipSync } from 'node:zlib';
import { Platform } from 'react-native';
import { fakeAdapter } from '../api/testing/fakeAdapter';
import { createTransport } from './transport';

/**
 * What React Native puts on the wire. For `Content-Encoding: gzip`, Android's
 * NetworkingModule compresses text and drops the header from any other body,
 * and iOS's RCTNetworking compresses whatever it is given.
 */
function onTheWire({ data, headers }) {
  const isText = typeof data === 'string';
  const isGzip =
    headers['Content-Encoding'] === 'gzip' && (isText || Platform.OS === 'ios');
  const bytes = Buffer.from(isText ? data : new Uint8Array(data));
  return { isGzip, body: isGzip ? gzipSync(bytes) : bytes };
}

test.each([
  [10, false],
  [4_000, true],
])(
  'a note of %i characters reaches the server readable',
  async (length, isCompressed) => {
    const change = { data: { note: 'é'.repeat(length) } };
    const received = [];
    const adapter = fakeAdapter((request) => {
      const { isGzip, body } = onTheWire(request);
      received.push(
        isGzip,
        JSON.parse(String(isGzip ? gunzipSync(body) : body)),
      );
      return [200, { results: [{}] }];
    });
    await createTransport(create({ adapter })).push(
      [JSON.stringify(change)],
      'c',
    );
    expect(received).toEqual([isCompressed, { changes: [change], since: 'c' }]);
  },
);
