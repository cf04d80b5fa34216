import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';

import { LiveBand } from './LiveBand';

/** The open chart as a woven band, which follows every edit and every sheet's preview. */
export function EditorWovenPanel(): ReactElement {
  const { t } = useTranslation();
  const { size, onLayout } = useLayoutSize();

  return (
    <View accessible role="img" aria-label={t('woven.previewLabel')} onLayout={onLayout} style={styles.panel}>
      {size.width > 0 && <LiveBand size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
});
