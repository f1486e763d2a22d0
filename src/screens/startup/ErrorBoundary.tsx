import { Component, type ReactNode } from 'react';
import { queryClient } from '../../api/queryClient';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { i18n } from '../../i18n/i18n';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  reloadApp = () => {
    // Cached data that caused the failure would cause it again.
    queryClient.removeQueries();
    this.setState({ hasFailed: false });
  };

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title={i18n.t('common.appName')}>
        <EmptyState
          icon="triangle-exclamation"
          tone="warning"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.message')}
          action={{ label: i18n.t('common.crash.reload'), onPress: this.reloadApp }}
        />
      </Screen>
    );
  }
}
