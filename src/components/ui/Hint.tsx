import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { dismissHint } from '@/actions/settings/settings';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { HintId } from '@/domain/settings';

import { Banner } from './Banner';
import { IconButton } from './IconButton';

interface HintProps {
  id: HintId;
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A first-use tip. Once dismissed, it stays hidden across launches. */
export function Hint({ id, text, style }: HintProps): ReactElement | null {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const isDismissed = useStore(runtime.settingsStore, (settings) => settings.dismissedHintIds.includes(id));
  if (isDismissed) return null;

  const dismissButton = (
    <IconButton
      icon={X}
      label={t('common.dismissHint')}
      variant="plain"
      size="small"
      color="accent"
      onPress={() => dismissHint(runtime, id)}
    />
  );
  return <Banner icon={Lightbulb} message={text} trailing={dismissButton} style={style} />;
}
