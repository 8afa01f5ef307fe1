import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { EmptyState } from './EmptyState';

export class ErrorBoundary extends Component<
  { children: ReactNode },
  { error?: Error }
> {
  override state: { error?: Error } = {};

  static getDerivedStateFromError = (error: Error) => ({ error });

  // Only a reload fetches a piece of the web app that failed to arrive.
  retry = () =>
    Platform.OS === 'web'
      ? location.reload()
      : this.setState({ error: undefined });

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return (
      <View className="flex-1 justify-center bg-page">
        <EmptyState
          icon={TriangleAlert}
          title="This screen couldn't be shown"
          message={`Your records are safe. ${error.message}`}
          action={{ label: 'Try again', onPress: this.retry }}
        />
      </View>
    );
  }
}
