import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { flushSaves } from '@/actions/storage/flushSaves';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { MAX_CONTENT_WIDTH } from '@/theme/layout';

import { FailureBanner } from './FailureBanner';

/** Takes its own space under the screens, so that it can stay without covering a control. */
export function SaveErrorBanner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runtime = useRuntime();
  const insets = useSafeAreaInsets();
  const insetStyle = { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[{ backgroundColor: colors.dangerSurface }, insetStyle]}>
      <FailureBanner
        title={t('storage.saveError.title')}
        message={t('storage.saveError.message')}
        action={{ label: t('common.tryAgain'), onPress: () => void flushSaves(runtime) }}
        style={styles.banner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
});
