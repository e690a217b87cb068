import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { i18n } from '@/i18n';

import { ErrorState } from './ErrorState';

/** Must be inside `ThemeProvider`. Retry mounts the children again. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <View className="flex-1 bg-background">
        <ErrorState
          message={i18n.t('common.error.crashMessage')}
          onRetry={() => this.setState({ hasError: false })}
        />
      </View>
    );
  }
}
