import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getBreadcrumbSegments, type BreadcrumbSegment } from '@/domain/library/breadcrumb';
import type { DropTarget } from '@/domain/library/dropTarget';
import type { Folder } from '@/domain/library/library';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AncestorSheet } from './AncestorSheet';

interface BreadcrumbProps {
  folderPath: readonly Folder[];
  maxSegmentCount?: number;
  onNavigate: (folderId: string | null) => void;
  dropTarget?: DropTarget | null;
  onSegmentLayout?: (segmentIndex: number, width: number) => void;
}

/** The breadcrumb extends this far past its container, so that its first label aligns with the margin. */
export const SEGMENT_PADDING = SPACING.sm;

function isDropTarget(segment: BreadcrumbSegment, dropTarget?: DropTarget | null): boolean {
  if (segment.kind === 'overflow') return dropTarget?.kind === 'ancestors';
  return dropTarget?.kind === 'folder' && dropTarget.folderId === (segment.folder?.id ?? null);
}

export function Breadcrumb({
  folderPath,
  maxSegmentCount,
  onNavigate,
  dropTarget,
  onSegmentLayout,
}: BreadcrumbProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const openSheet = useOpenSheet();
  const segments = getBreadcrumbSegments(folderPath, maxSegmentCount);

  function handlePress(segment: BreadcrumbSegment): void {
    if (segment.kind === 'folder') onNavigate(segment.folder?.id ?? null);
    else
      openSheet(
        <AncestorSheet
          title={t('library.breadcrumb.goToTitle')}
          folderPath={folderPath}
          onSelect={onNavigate}
        />,
      );
  }

  return (
    <View style={styles.breadcrumb}>
      {segments.map((segment, segmentIndex) => {
        const folder = segment.kind === 'folder' ? segment.folder : null;
        const name = folder?.name ?? t('library.title');
        return (
          <View
            key={segmentIndex}
            onLayout={(event) => onSegmentLayout?.(segmentIndex, event.nativeEvent.layout.width)}
            style={[styles.segment, folder && styles.folderSegment]}
          >
            {segmentIndex === segments.length - 1 ? (
              <AppText variant="label" isCompact style={styles.currentLabel}>
                {name}
              </AppText>
            ) : (
              <>
                <Touchable
                  aria-label={
                    segment.kind === 'overflow'
                      ? t('library.breadcrumb.overflow')
                      : t('library.breadcrumb.goTo', { name })
                  }
                  onPress={() => handlePress(segment)}
                  style={styles.link}
                >
                  {isDropTarget(segment, dropTarget) && (
                    <View
                      style={[
                        styles.highlight,
                        { backgroundColor: colors.accentSurface, borderColor: colors.accent },
                      ]}
                    />
                  )}
                  <View style={styles.linkContent}>
                    {segment.kind === 'overflow' ? (
                      <Ellipsis size={20} color={colors.accent} />
                    ) : (
                      <AppText variant="label" color="accent" isCompact>
                        {name}
                      </AppText>
                    )}
                  </View>
                </Touchable>
                <View style={styles.separator}>
                  <ChevronRight size={16} color={colors.textMuted} />
                </View>
              </>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  breadcrumb: { flex: 1, minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', marginLeft: -SEGMENT_PADDING },
  segment: { flexDirection: 'row', alignItems: 'center' },
  folderSegment: { flexShrink: 1, minWidth: 56 },
  link: {
    flexShrink: 1,
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SEGMENT_PADDING,
  },
  linkContent: { flexShrink: 1 },
  currentLabel: { flexShrink: 1, paddingLeft: SEGMENT_PADDING },
  separator: { marginHorizontal: -SPACING.xs, pointerEvents: 'none' },
  highlight: {
    position: 'absolute',
    inset: 0,
    marginVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.medium,
  },
});
