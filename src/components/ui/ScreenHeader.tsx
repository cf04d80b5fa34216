import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HEADER_HEIGHT, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { BackButton } from './BackButton';

interface ScreenHeaderProps extends PropsWithChildren {
  title?: string;
  subtitle?: string;
}

/** A bar with Back and a title. `children` are its trailing controls. */
export function ScreenHeader({ title, subtitle, children }: ScreenHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <BackButton />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" isCompact>
            {title}
          </AppText>
        )}
        {subtitle !== undefined && (
          <AppText variant="caption" color="textMuted" isCompact>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_MARGIN,
  },
  text: { flex: 1, marginLeft: SPACING.xs },
});
