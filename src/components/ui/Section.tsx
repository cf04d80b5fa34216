import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';

interface SectionProps extends PropsWithChildren {
  title?: string;
  /** Reduces the spacing, for children that are `ListRow`s. */
  isList?: boolean;
  cardStyle?: StyleProp<ViewStyle>;
}

/** A card under an optional heading. */
export function Section({ title, isList = false, cardStyle, children }: SectionProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      )}
      <View style={[styles.card, isList && styles.list, { backgroundColor: colors.surface }, cardStyle]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  list: { gap: 0, paddingVertical: SPACING.xs },
});
