import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { getCoverChartIds, MAX_COVER_CHART_COUNT } from '@/domain/thumbnails/folderCover';
import { useFocusedStore } from '@/hooks/useFocusedStore';

import { CoverBadge } from './CoverBadge';
import { StoredThumbnail } from './StoredThumbnail';
import { StripFan } from './StripFan';
import { TileFrame } from './TileFrame';

interface FolderCoverProps {
  folderId: string;
  width: number;
}

const STRIP_WIDTH_RATIO = 0.3;
const STRIP_PITCH_RATIO = 0.225;
const EMPTY_STRIPS = Array.from({ length: MAX_COVER_CHART_COUNT }, (_, index) => <View key={index} />);

/** Fans out a folder's first bands. An empty folder shows their outlines. */
export function FolderCover({ folderId, width }: FolderCoverProps): ReactElement {
  const { colors } = useTheme();
  const { libraryStore } = useRuntime();
  const chartIds = useFocusedStore(
    libraryStore,
    useShallow(({ library }) => getCoverChartIds(library, folderId)),
  );
  const isEmpty = chartIds.length === 0;
  const strips = chartIds.map((chartId) => <StoredThumbnail key={chartId} chartId={chartId} kind="strip" />);
  const emptyStripStyle = {
    ...styles.emptyStrip,
    borderColor: colors.switchTrack,
    backgroundColor: colors.control,
  };

  return (
    <TileFrame width={width}>
      <StripFan
        strips={isEmpty ? EMPTY_STRIPS : strips}
        stripWidth={width * STRIP_WIDTH_RATIO}
        pitch={width * STRIP_PITCH_RATIO}
        stripStyle={isEmpty ? emptyStripStyle : styles.strip}
      />
      <CoverBadge icon={Folder} coverWidth={width} />
    </TileFrame>
  );
}

const styles = StyleSheet.create({
  strip: { boxShadow: '0px 2px 6px rgba(0, 0, 0, 0.3)' },
  emptyStrip: { borderWidth: 1.5, borderStyle: 'dashed' },
});
