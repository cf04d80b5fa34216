import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface BannerAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: LucideIcon;
  title?: string;
  message?: string;
  /** Limits the title and the message to one line each, with limited scaling. */
  isCompact?: boolean;
  tone?: Tone;
  action?: BannerAction;
  trailing?: ReactNode;
  /** Uses a neutral raised surface with a shadow, for a banner drawn over content. */
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  icon: Icon,
  title,
  message,
  isCompact = false,
  tone = 'accent',
  action,
  trailing,
  isFloating = false,
  style,
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const backgroundColor = isFloating ? colors.surfaceRaised : colors[`${tone}Surface`];

  return (
    <View style={[styles.banner, isFloating && styles.floating, { backgroundColor }, style]}>
      <Icon size={18} color={colors[tone]} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="label" color={isFloating ? 'textPrimary' : tone} isCompact={isCompact}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant="caption" weight="medium" isCompact={isCompact}>
            {message}
          </AppText>
        )}
      </View>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color={isFloating ? 'accent' : tone} isCompact>
            {action.label}
          </AppText>
        </Touchable>
      )}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  floating: { minHeight: 52, boxShadow: SHADOWS.floating },
  text: { flex: 1, padding: 10 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: 10 },
});
