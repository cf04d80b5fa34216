import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** Without `onPress`, it returns to the previous screen. */
export function BackButton({ onPress }: { onPress?: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onPress ?? (() => navigation.goBack())} />
  );
}
