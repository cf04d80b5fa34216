import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_SHEET_WIDTH, SPACING } from '@/theme/layout';

import { useWindowLayout } from './useWindowLayout';

const PREVIEW_HEIGHT_RATIO = 0.66;
const DOCKED_SHEET_WIDTH = 380;

interface SheetBounds {
  topInset: number;
  maxHeight: number;
  marginLeft: number;
  marginRight: number;
  /** True if the sheet is at the right edge instead of centered. */
  isDocked: boolean;
}

/** A sheet with a live preview leaves part of the screen visible: above it, or beside it in landscape. */
export function useSheetBounds(hasLivePreview: boolean): SheetBounds {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isLandscapePhone = useWindowLayout() === 'phoneLandscape';
  const topInset = insets.top + SPACING.md;

  if (hasLivePreview && isLandscapePhone) {
    const marginLeft = width - DOCKED_SHEET_WIDTH - insets.right;
    return { topInset, maxHeight: height - topInset, marginLeft, marginRight: insets.right, isDocked: true };
  }
  const margin = Math.max(0, (width - MAX_SHEET_WIDTH) / 2);
  const maxHeight = hasLivePreview ? Math.round(height * PREVIEW_HEIGHT_RATIO) : height - topInset;
  return { topInset, maxHeight, marginLeft: margin, marginRight: margin, isDocked: false };
}
