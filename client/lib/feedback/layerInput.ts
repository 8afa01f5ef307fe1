import { BackHandler, Keyboard, type View, type ViewProps } from 'react-native';
import { dismissTopLayer, topLayer, useLayers } from './layers';

let back: { remove: () => void } | undefined;

useLayers.subscribe((now, before) => {
  const top = topLayer(now);
  if (top?.id === topLayer(before)?.id) return;
  Keyboard.dismiss();
  back?.remove();
  // Android asks the newest listener first, so this comes before the navigator's.
  back =
    top &&
    BackHandler.addEventListener('hardwareBackPress', () => {
      dismissTopLayer();
      return true;
    });
});

/** Keeps a screen reader to the top layer, where its escape gesture dismisses. */
export const reachProps = (isTop: boolean): ViewProps => ({
  collapsable: false,
  accessibilityElementsHidden: !isTop,
  importantForAccessibility: isTop ? 'auto' : 'no-hide-descendants',
  onAccessibilityEscape: dismissTopLayer,
});

export const focusLayer: ((view: View | null) => void) | undefined = undefined;
