import { t } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type PropsWithChildren } from 'react';
import { EmptyState } from '../ui/index.ts';

/** Confines a rendering error to its screen, so that the rest of the home stays controllable. */
class ScreenErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('common.loadFailed')}
        message={t('errors.internal')}
        action={{ label: t('common.retry'), onPress: () => this.setState({ hasError: false }) }}
      />
    );
  }
}

export function renderInErrorBoundary({ children }: PropsWithChildren) {
  return <ScreenErrorBoundary>{children}</ScreenErrorBoundary>;
}
