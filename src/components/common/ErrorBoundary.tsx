import { Component, type ReactNode } from 'react';

import { Button } from './Button';
import { Screen } from './Screen';
import { StateView } from './StateView';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** Replaces a tree that threw while rendering, and offers to mount it again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <StateView
          isError
          icon="alert-triangle"
          title="Something went wrong"
          message="Beckon could not show this screen. Your hosts, keys and drafts are safe, and your agents keep running."
        >
          <Button label="Back to Hosts" onPress={() => this.setState({ hasFailed: false })} />
        </StateView>
      </Screen>
    );
  }
}
