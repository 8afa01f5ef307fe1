import { File, Paths } from 'expo-file-system';
import { adoptAsset, buildFile } from './scratchFiles';

const JPEG_START = [0xff, 0xd8, 0xff];

function fileIn(folder, name) {
  const file = new File(folder, name);
  file.create();
  file.write(Uint8Array.from([...JPEG_START, 1, 2, 3]));
  return file.uri;
}

describe("the phone's scratch files", () => {
  it('builds a file from pieces, reads any part and removes it', async () => {
    const builder = buildFile();
    builder.append(Uint8Array.from(JPEG_START));
    builder.append(Uint8Array.from([1, 2, 3]));
    const file = builder.finish();

    expect(file.uri).toMatch(/\.jpg$/);
    expect(file.size).toBe(6);
    expect([...(await file.read(2, 5))]).toEqual([0xff, 1, 2]);
    file.release();
    expect(new File(file.uri).exists).toBe(false);
  });

  it("leaves no plain copy of a picker's file once released", async () => {
    const uri = fileIn(Paths.cache, 'picked.jpg');
    const file = await adoptAsset({ uri });
    expect(file.size).toBe(6);
    file.release();
    expect([uri, file.uri].map((at) => new File(at).exists)).toEqual([
      false,
      false,
    ]);
  });

  it("never removes a file that isn't the picker's copy", async () => {
    const uri = fileIn(Paths.document, 'original.jpg');
    (await adoptAsset({ uri })).release();
    expect(new File(uri).size).toBe(6);
  });
});
