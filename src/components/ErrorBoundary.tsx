import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollContent } from './screen/Content';
import { Screen } from './screen/Screen';

export function FailureScreen(props: { message: string; onRetry(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}>
        <EmptyState
          icon={TriangleAlert}
          tone="error"
          title={t('errors.title')}
          message={props.message}
        >
          <Button label={t('actions.retry')} onPress={props.onRetry} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  );
}

/** Replaces a tree that failed to render with a screen that mounts it again. */
export class ErrorBoundary extends Component<{ message: string; children: ReactNode }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    const retry = () => this.setState({ hasFailed: false });
    return <FailureScreen message={this.props.message} onRetry={retry} />;
  }
}
