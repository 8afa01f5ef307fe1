import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';
import { afterAll, describe, expect, it } from 'vitest';
import { CHUNK_BYTES, openSealed, writeSealed } from './sealedFile';

const folder = await mkdtemp(join(tmpdir(), 'sealed-'));
const path = join(folder, 'file');
const key = randomBytes(32);
const readAll = async (withKey = key) =>
  buffer((await openSealed(path, withKey)).read());

afterAll(() => rm(folder, { recursive: true }));

describe('a sealed file', () => {
  it.each([1, CHUNK_BYTES - 1, CHUNK_BYTES, CHUNK_BYTES + 1, 3 * CHUNK_BYTES])(
    'gives back %i bytes',
    async (size) => {
      const plain = randomBytes(size);
      await writeSealed(path, key, [plain.subarray(0, 7), plain.subarray(7)]);
      expect((await openSealed(path, key)).size).toBe(size);
      expect((await readAll()).equals(plain)).toBe(true);
    },
  );

  it('gives back any range', async () => {
    const plain = randomBytes(3 * CHUNK_BYTES + 100);
    await writeSealed(path, key, [plain]);
    const file = await openSealed(path, key);
    const offset = fc.oneof(
      fc.nat(plain.length - 1),
      fc.constantFrom(0, CHUNK_BYTES - 1, CHUNK_BYTES, plain.length - 1),
    );
    await fc.assert(
      fc.asyncProperty(offset, offset, async (one, other) => {
        const [start, end] = [Math.min(one, other), Math.max(one, other)];
        const range = await buffer(file.read(start, end));
        expect(range.equals(plain.subarray(start, end + 1))).toBe(true);
      }),
      { seed: 6 },
    );
  });

  it('holds no plain text and opens only with its own key', async () => {
    await writeSealed(path, key, [Buffer.from('clownfish '.repeat(50))]);
    expect((await readFile(path)).includes('clownfish')).toBe(false);
    await expect(readAll(randomBytes(32))).rejects.toThrow();
  });

  it('notices a changed byte and a lost last chunk', async () => {
    await writeSealed(path, key, [randomBytes(2 * CHUNK_BYTES)]);
    const sealed = await readFile(path);
    await truncate(path, sealed.length - CHUNK_BYTES - 16);
    await expect(readAll()).rejects.toThrow();
    sealed[100] ^= 1;
    await writeFile(path, sealed);
    await expect(readAll()).rejects.toThrow();
  });
});
