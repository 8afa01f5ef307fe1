import { Component, Suspense } from 'react';
import { View } from 'react-native';
import { focusLayer, reachProps } from '@/lib/feedback/layerInput';
import type { LayerEntry } from '@/lib/feedback/layers';

/** An error in its content goes to the screen that opened it. */
export class LayerFrame extends Component<{
  layer: LayerEntry;
  isTop: boolean;
}> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override componentDidCatch(error: Error) {
    this.props.layer.onError(error);
  }

  override render() {
    const { id, label, content, leaving } = this.props.layer;
    return (
      <View
        id={id}
        ref={focusLayer}
        role="dialog"
        aria-label={label}
        aria-hidden={leaving}
        pointerEvents={leaving ? 'none' : 'auto'}
        className="absolute inset-0 overflow-hidden web:outline-none"
        {...reachProps(this.props.isTop)}
      >
        <Suspense>{!this.state.hasFailed && content}</Suspense>
      </View>
    );
  }
}
