import { useContextBridge } from 'its-fine';
import { type ReactNode, useId, useLayoutEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import {
  closeLayer,
  type LayerEntry,
  removeLayer,
  showLayer,
} from '@/lib/feedback/layers';
import { glide } from '@/lib/feedback/motion';

interface LayerProps extends Pick<LayerEntry, 'kind' | 'label' | 'onDismiss'> {
  /** `shown` goes from 0 to 1 on the way in, and back on the way out. */
  children: (shown: Animated.Value) => ReactNode;
}

/**
 * Has `Overlays` draw its children over a scrim, with the contexts that they
 * would have here. They glide out once this is unmounted.
 *
 * It stands in for `Modal`. iOS shows one of those per view controller, and
 * dismissing one that is under another, or under a share sheet, closes the
 * upper one instead and leaves an unseen layer that takes every touch.
 */
export function Layer({ children, ...entry }: LayerProps) {
  const id = `layer-${useId()}`;
  const Contexts = useContextBridge();
  const [shown] = useState(() => new Animated.Value(0));
  const [error, setError] = useState<Error>();

  useLayoutEffect(() => {
    const content = (
      <Contexts>
        <Animated.View style={[StyleSheet.absoluteFill, { opacity: shown }]}>
          <View
            className="flex-1 bg-scrim"
            onStartShouldSetResponder={() => entry.kind === 'sheet'}
            onResponderRelease={entry.onDismiss}
          />
        </Animated.View>
        {children(shown)}
      </Contexts>
    );
    showLayer({ ...entry, id, content, onError: setError });
  }, [Contexts, shown, entry, children, id]);

  useLayoutEffect(() => {
    glide(shown, 1);
    return () => {
      closeLayer(id);
      glide(shown, 0, () => removeLayer(id));
    };
  }, [id, shown]);

  if (error) throw error;
  return null;
}
