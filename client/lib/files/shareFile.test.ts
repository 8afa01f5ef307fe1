import { shareAsync } from 'expo-sharing';
import { shareFile } from './shareFile';

const mockDisk = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FileOrFolder {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
      // The library leaves these unescaped, and Android's URI.create throws.
      if (/[[\]^|]/.test(name)) throw new Error('Illegal character in path');
    }
    get exists() {
      return mockDisk.has(this.uri);
    }
    create() {
      if (this.exists) throw new Error('Already exists');
      mockDisk.set(this.uri, null);
    }
    write(content) {
      mockDisk.set(this.uri, content);
    }
    delete() {
      for (const uri of mockDisk.keys()) {
        if (uri.startsWith(this.uri)) mockDisk.delete(uri);
      }
    }
  }
  return {
    File: FileOrFolder,
    Directory: FileOrFolder,
    Paths: { cache: { uri: 'cache' } },
  };
});

it('shares a file whose name cannot leave the outbox', async () => {
  await shareFile({ name: '../a/b.csv', mimeType: 'text/csv', content: 'x' });

  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toBe('cache/outbox/-a-b.csv');
  expect(options.mimeType).toBe('text/csv');
  expect(mockDisk.get(uri)).toBe('x');
});

it('shares a file named after a tank with brackets', async () => {
  await shareFile({
    name: 'Reef [300].png',
    mimeType: 'image/png',
    content: 'x',
  });

  expect(shareAsync.mock.lastCall[0]).toBe('cache/outbox/Reef -300-.png');
});

it('keeps only the latest shared file', async () => {
  await shareFile({ name: 'a.csv', mimeType: 'text/csv', content: 'a' });
  await shareFile({ name: 'b.csv', mimeType: 'text/csv', content: 'b' });

  expect([...mockDisk.keys()]).toEqual(['cache/outbox', 'cache/outbox/b.csv']);
});
