import BottomSheet, { useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useCloseSheet, useSheetId } from '@/contexts/SheetContext';
import { useBackButton } from '@/hooks/useBackButton';
import { useSheetBounds } from '@/hooks/useSheetBounds';
import { SHEET_ANIMATION_MS } from '@/theme/layout';

import { SheetBackground } from './SheetBackground';
import { HANDLE_HEIGHT, SheetHandle } from './SheetHandle';

interface SheetFrameProps extends PropsWithChildren {
  /** The height that `children` need. The sheet is limited to the window. */
  contentHeight: number;
  isBackdropTransparent: boolean;
  isContentDraggable: boolean;
  canDragToClose: boolean;
  /** Called for a backdrop press and for Android Back. */
  onDismissRequest: () => void;
}

/** The backdrop, the animated panel and the keyboard handling of a sheet. */
export function SheetFrame({
  contentHeight,
  isBackdropTransparent,
  isContentDraggable,
  canDragToClose,
  onDismissRequest,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const { sheetStore } = useRuntime();
  const sheetId = useSheetId();
  const closeSheet = useCloseSheet();
  const { topInset, maxHeight, marginLeft, marginRight, isDocked } = useSheetBounds(isBackdropTransparent);
  const bottomSheetRef = useRef<BottomSheet>(null);
  const isClosing = useStore(sheetStore, ({ entries }) =>
    entries.some((entry) => entry.id === sheetId && entry.isClosing),
  );

  const height = Math.min(contentHeight + HANDLE_HEIGHT, maxHeight);
  // Content can scroll clear of a short docked sheet, but can only be seen beside a tall one.
  const coveredHeight = isDocked && height > maxHeight / 2 ? 0 : height;
  const maxBackdropOpacity = isBackdropTransparent ? 0 : 0.45;
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, maxBackdropOpacity], 'clamp'),
  }));

  useBackButton(!isClosing, onDismissRequest);

  useEffect(
    () => sheetStore.getState().updateEntry(sheetId, { coveredHeight }),
    [sheetStore, sheetId, coveredHeight],
  );

  useEffect(() => {
    if (isClosing) bottomSheetRef.current?.forceClose();
  }, [isClosing]);

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('common.closeSheet')}
        onPress={onDismissRequest}
        style={StyleSheet.absoluteFill}
      >
        <Animated.View style={[styles.backdrop, backdropStyle]} />
      </Pressable>
      <BottomSheet
        ref={bottomSheetRef}
        accessible={false}
        accessibilityLabel={null}
        accessibilityRole={null}
        animatedIndex={animatedIndex}
        animationConfigs={useBottomSheetTimingConfigs({ duration: SHEET_ANIMATION_MS })}
        backgroundComponent={SheetBackground}
        enableContentPanningGesture={isContentDraggable}
        enableDynamicSizing={false}
        enableOverDrag={false}
        enablePanDownToClose={canDragToClose}
        handleComponent={SheetHandle}
        keyboardBlurBehavior="restore"
        onClose={closeSheet}
        snapPoints={[height]}
        style={{ marginLeft, marginRight }}
        topInset={topInset}
      >
        {children}
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black' },
});
