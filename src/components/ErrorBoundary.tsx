import { Component, type ReactElement, type ReactNode } from 'react';

import { EmptyState } from './ui/EmptyState';
import { IconCircle } from './ui/IconCircle';
import { PillButton } from './ui/PillButton';
import { ScreenContainer } from './ui/ScreenContainer';

/** The learner store lives above this boundary, so a retry starts from the same state. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <ErrorFallback onRetry={() => this.setState({ hasError: false })} />;
  }
}

function ErrorFallback({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <ScreenContainer>
      <EmptyState
        illustration={<IconCircle icon="water" size={72} />}
        title="Something went wrong"
        message="Inkday could not show this screen. Your progress is safe."
      >
        <PillButton label="Try again" icon="refresh" onPress={onRetry} />
      </EmptyState>
    </ScreenContainer>
  );
}
