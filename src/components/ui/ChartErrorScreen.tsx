import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorScreen } from './ErrorScreen';

export function ChartErrorScreen({ onRetry }: { onRetry?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ErrorScreen
      title={t('common.chartError.title')}
      message={t('common.chartError.message')}
      hasBackButton
      onRetry={onRetry}
    />
  );
}
