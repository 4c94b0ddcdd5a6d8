import { Component, type ReactNode } from 'react';
import { RecoveryNavigation } from './navigation/RecoveryNavigation';

type RenderErrorBoundaryProps = { children: ReactNode };
type RenderErrorBoundaryState = { hasError: boolean };

/** Shows the recovery screen after a render error. React offers this only to class components. */
export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  RenderErrorBoundaryState
> {
  override state = { hasError: false };

  static getDerivedStateFromError(): RenderErrorBoundaryState {
    return { hasError: true };
  }

  clearError = () => this.setState({ hasError: false });

  override render() {
    return this.state.hasError ? (
      <RecoveryNavigation
        cause="render"
        onRetry={this.clearError}
        onRecordsReplaced={this.clearError}
      />
    ) : (
      this.props.children
    );
  }
}
