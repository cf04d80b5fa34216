import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { i18n } from '@/i18n';

import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onError: (error: Error) => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
