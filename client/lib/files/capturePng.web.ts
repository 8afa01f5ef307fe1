import type { View } from 'react-native';

/** In base64, and sharp enough for a forum whatever the screen. */
export async function capturePng(view: View) {
  const { toPng } = await import('html-to-image');
  const url = await toPng(view as unknown as HTMLElement, { pixelRatio: 3 });
  return url.slice(url.indexOf(',') + 1);
}
