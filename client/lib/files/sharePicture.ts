import { toByteArray } from 'base64-js';
import type { View } from 'react-native';
import { capturePng } from './capturePng';
import { shareFile } from './shareFile';

/** Shares a view as it is drawn. */
export async function sharePicture(view: View, name: string) {
  await shareFile({
    name: `${name}.png`,
    mimeType: 'image/png',
    content: toByteArray(await capturePng(view)),
  });
}
