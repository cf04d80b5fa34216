import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface ErrorScreenProps {
  title: string;
  message: string;
  hasBackButton?: boolean;
  onRetry?: () => void;
}

export function ErrorScreen({
  title,
  message,
  hasBackButton = false,
  onRetry,
}: ErrorScreenProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      {hasBackButton && <ScreenHeader />}
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState icon={TriangleAlert} tone="danger" title={title} message={message}>
          {onRetry && <Button label={t('common.tryAgain')} onPress={onRetry} />}
        </EmptyState>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
