import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState } from './EmptyState';

/** A class, because React has no hook that catches a render error. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="red"
        title="Something went wrong"
        message="Your saved work is safe on this phone and keeps sending."
        action={{ label: 'Try again', onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}
