import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import type { Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';

interface EmptyStateProps extends PropsWithChildren {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Shown above the title, as an alternative to `icon`. */
  illustration?: ReactNode;
}

/** An empty, no-results, error or success state. `children` are its buttons. It does not scroll. */
export function EmptyState({
  title,
  message,
  icon: Icon,
  tone = 'accent',
  illustration,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.container}>
      {illustration}
      {Icon && (
        <View style={[styles.iconCircle, { backgroundColor: colors[`${tone}Surface`] }]}>
          <Icon size={32} color={colors[tone]} />
        </View>
      )}
      <View style={styles.text}>
        <AppText role="heading" variant="subtitle" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xxl,
  },
  iconCircle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  text: { width: '100%', maxWidth: 320, gap: 6 },
  centered: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 312, gap: SPACING.sm, marginTop: SPACING.sm },
});
