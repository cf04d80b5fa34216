import { useState, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/contexts/ThemeContext';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { HEADER_HEIGHT, MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '@/theme/layout';

import { CollapsingHeader, TITLE_COLLAPSE_OFFSET } from './CollapsingHeader';
import { LargeTitle } from './LargeTitle';

interface LargeTitleScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  headerTrailing?: ReactNode;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
}

/** A scrolling screen whose large title collapses into the header. */
export function LargeTitleScreen({
  title,
  subtitle,
  headerTrailing,
  footer,
  children,
}: LargeTitleScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, scrollToFocusedInput } = useScrollToFocusedInput();
  const [isCollapsed, setIsCollapsed] = useState(false);
  const sideInsetStyle = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottomPadding = Math.max(insets.bottom, SPACING.lg);
  const contentInsetStyle = {
    paddingTop: insets.top + HEADER_HEIGHT,
    paddingBottom: SPACING.lg + (footer ? 0 : bottomPadding),
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { backgroundColor: colors.background }]}>
      <CollapsingHeader title={title} isCollapsed={isCollapsed}>
        {headerTrailing}
      </CollapsingHeader>
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={[styles.scrollContent, sideInsetStyle]}
        keyboardShouldPersistTaps="handled"
        onLayout={scrollToFocusedInput}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > TITLE_COLLAPSE_OFFSET)}
        scrollEventThrottle={32}
      >
        <View ref={contentRef} collapsable={false} style={[styles.column, styles.content, contentInsetStyle]}>
          <LargeTitle title={title} subtitle={subtitle} />
          {children}
        </View>
      </ScrollView>
      {footer ? (
        <View style={sideInsetStyle}>
          <View style={[styles.column, styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: SCREEN_MARGIN,
  },
  content: { flexGrow: 1, gap: SPACING.xl },
  footer: { gap: SPACING.sm, paddingTop: SPACING.md },
});
