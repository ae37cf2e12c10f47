import { Component, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../theme';
import { ErrorState } from '../EmptyState';
import { Stack } from '../Stack';

/** Trying again only redraws its children: stores and storage are left as they are. */
export class ErrorBoundary extends Component<PropsWithChildren, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return <Crashed onRetry={() => this.setState({ failed: false })} />;
  }
}

function Crashed({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Stack grow role="alert" style={{ backgroundColor: useTheme().colors.wash }}>
      <ErrorState message={t('common.error.crashed')} onRetry={onRetry} />
    </Stack>
  );
}
