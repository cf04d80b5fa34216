import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useOpenSheet } from '@/contexts/SheetContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getBreadcrumbSegments, type BreadcrumbSegment } from '@/domain/library/breadcrumb';
import type { DropTarget } from '@/domain/library/dropTarget';
import type { Folder } from '@/domain/library/library';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { AncestorSheet } from './AncestorSheet';
import { BreadcrumbLink, SEGMENT_PADDING } from './BreadcrumbLink';
import { formatSegment } from './itemText';

interface BreadcrumbProps {
  folderPath: readonly Folder[];
  maxSegmentCount?: number;
  onNavigate: (folderId: string | null) => void;
  dropTarget?: DropTarget | null;
  onSegmentLayout?: (segmentIndex: number, width: number) => void;
}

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

  const currentSegment = segments[segments.length - 1];

  return (
    <View style={styles.breadcrumb}>
      {segments.slice(0, -1).map((segment, segmentIndex) => (
        <View
          key={segmentIndex}
          onLayout={(event) => onSegmentLayout?.(segmentIndex, event.nativeEvent.layout.width)}
          style={[styles.segment, segment.kind === 'folder' && segment.folder && styles.namedSegment]}
        >
          <BreadcrumbLink
            segment={segment}
            isDropTarget={isDropTarget(segment, dropTarget)}
            onPress={() => handlePress(segment)}
          />
          <View style={styles.separator}>
            <ChevronRight size={16} color={colors.textMuted} />
          </View>
        </View>
      ))}
      <AppText variant="label" isCompact style={styles.currentLabel}>
        {formatSegment(t, currentSegment)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the first label with the container's edge.
  breadcrumb: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: -SEGMENT_PADDING,
  },
  segment: { flexDirection: 'row', alignItems: 'center' },
  namedSegment: { flexShrink: 1, minWidth: 56, maxWidth: '40%' },
  separator: { marginHorizontal: -SPACING.xs, pointerEvents: 'none' },
  currentLabel: { flex: 1, minWidth: 56, paddingLeft: SEGMENT_PADDING },
});
