import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

/** In base64. On Android the view needs `collapsable={false}`. */
export const capturePng = (view: View) =>
  captureRef(view, { format: 'png', result: 'base64' });
