import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseSheet } from '@/contexts/SheetContext';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useScrollToFocusedInput } from '@/hooks/useScrollToFocusedInput';
import { useWindowLayout } from '@/hooks/useWindowLayout';
import { SHEET_MARGIN, SPACING } from '@/theme/layout';

import { SheetFrame } from './SheetFrame';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';

export interface BaseSheetProps extends SheetHeaderProps {
  /**
   * `form` and `menu` fit their content and scroll when it is too tall; `form` also spaces its children.
   * `list` has a fixed height and no padding, for content that scrolls itself.
   */
  layout?: 'form' | 'menu' | 'list';
  /** Stays visible under the content and above the keyboard. */
  footer?: ReactNode;
  /** Leaves the screen undimmed, for a live preview. */
  isBackdropTransparent?: boolean;
  /** Set when the content has sliders, whose drags would otherwise move the sheet. */
  hasDragControls?: boolean;
  /** Replaces closing on a backdrop press or Android Back, and disables drag to close. */
  onDismissRequest?: () => void;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const LIST_BODY_HEIGHT = 520;

export function BaseSheet({
  layout = 'form',
  footer,
  isBackdropTransparent = false,
  hasDragControls = false,
  onDismissRequest,
  contentStyle,
  children,
  ...headerProps
}: BaseSheetProps): ReactElement {
  const closeSheet = useCloseSheet();
  const insets = useSafeAreaInsets();
  const { scrollViewRef, contentRef, scrollToFocusedInput } = useScrollToFocusedInput();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [scrollContentHeight, setScrollContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const bodyHeight = layout === 'list' ? LIST_BODY_HEIGHT : scrollContentHeight;
  const requestDismissal = onDismissRequest ?? closeSheet;
  const isKeyboardVisible = useIsKeyboardVisible();
  // Above a landscape phone's keyboard there is room for only one field and the footer.
  const isCondensed = useWindowLayout() === 'phoneLandscape' && isKeyboardVisible && Boolean(footer);
  const footerPadding = isCondensed ? SPACING.xs : Math.max(insets.bottom, SPACING.lg);

  return (
    <SheetFrame
      contentHeight={Math.ceil(headerHeight + bodyHeight + footerHeight)}
      isBackdropTransparent={isBackdropTransparent}
      isContentDraggable={layout !== 'list' && !hasDragControls}
      canDragToClose={onDismissRequest === undefined}
      onDismissRequest={requestDismissal}
    >
      {/* A flattened view has no native view to receive VoiceOver's escape gesture. */}
      <View collapsable={false} onAccessibilityEscape={requestDismissal} style={styles.fill}>
        <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
          {!isCondensed && <SheetHeader {...headerProps} />}
        </View>
        {layout === 'list' ? (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        ) : (
          <BottomSheetScrollView
            ref={scrollViewRef}
            keyboardShouldPersistTaps="handled"
            onLayout={scrollToFocusedInput}
          >
            <View
              ref={contentRef}
              onLayout={(event) => setScrollContentHeight(event.nativeEvent.layout.height)}
              style={[styles.content, layout === 'form' && styles.form, contentStyle]}
            >
              {children}
            </View>
          </BottomSheetScrollView>
        )}
        <View
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          style={{ paddingBottom: footerPadding }}
        >
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { paddingHorizontal: SHEET_MARGIN, paddingVertical: SPACING.xs },
  form: { gap: SPACING.lg },
  footer: { gap: SPACING.sm, paddingHorizontal: SHEET_MARGIN, paddingTop: SPACING.md },
});
