import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { MediaFile } from '@/lib/media/mediaFile';

type PictureProps = { file: MediaFile } & Pick<
  ImageProps,
  'contentFit' | 'onLoad' | 'accessibilityLabel'
>;

/** Fills its parent. A disk cache would hold the picture unencrypted. */
export function Picture({ file, ...image }: PictureProps) {
  return (
    <Image
      source={{ uri: file.uri }}
      cachePolicy="memory"
      accessibilityLabel=""
      style={StyleSheet.absoluteFill}
      {...image}
    />
  );
}
