import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { setOpenChartLocked } from '@/actions/editor/editorSession';
import { Banner } from '@/components/ui/Banner';
import { Hint } from '@/components/ui/Hint';
import { useRuntime } from '@/contexts/RuntimeContext';
import { SCREEN_MARGIN, SPACING } from '@/theme/layout';

const EDITOR_HINT_IDS = ['twoFingerPan', 'headerMenu'] as const;

/** The lock banner, else the first hint that has not been dismissed. */
export function EditorNotice({ isLocked }: { isLocked: boolean }): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const hintId = useStore(runtime.settingsStore, ({ dismissedHintIds }) =>
    EDITOR_HINT_IDS.find((id) => !dismissedHintIds.includes(id)),
  );

  if (isLocked) {
    const action = { label: t('editor.unlock'), onPress: () => setOpenChartLocked(runtime, false) };
    return <Banner icon={Lock} title={t('editor.locked')} action={action} style={styles.notice} />;
  }
  return hintId ? <Hint id={hintId} text={t(`editor.hints.${hintId}`)} style={styles.notice} /> : null;
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_MARGIN, marginBottom: SPACING.sm },
});
