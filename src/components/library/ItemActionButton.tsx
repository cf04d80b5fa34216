import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS } from '@/theme/layout';

import { ACTION_ICONS, type ItemActionName } from './useItemActions';

interface ItemActionButtonProps {
  name: ItemActionName;
  disabled?: boolean;
  onPress: () => void;
}

export const ACTION_BUTTON_HEIGHT = 60;

/** An icon over its label, for a row of equally wide actions. */
export function ItemActionButton({ name, disabled, onPress }: ItemActionButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const Icon = ACTION_ICONS[name];
  const label = t(`library.actions.${name}`);
  const foreground = name === 'delete' ? 'danger' : 'textPrimary';
  const backgroundColor = name === 'delete' ? colors.dangerSurface : colors.control;

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon size={20} color={colors[foreground]} />
      <AppText variant="footnote" color={foreground} isCompact adjustsFontSizeToFit style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    height: ACTION_BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.medium,
  },
  label: { fontSize: 11.5, letterSpacing: -0.3 },
});
