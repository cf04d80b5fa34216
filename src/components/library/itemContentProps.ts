import type { TouchableProps } from '@/components/ui/Touchable';
import type { LibraryItem } from '@/domain/library/library';
import type { CellMetrics } from '@/hooks/library/useCellMetrics';
import type { LibraryView } from '@/hooks/library/useLibraryView';
import type { ColorToken } from '@/theme/colors';

/** The props of `ItemTile` and `ItemRow`. */
export interface ItemContentProps {
  item: LibraryItem;
  view: LibraryView;
  metrics: CellMetrics;
  details: string;
  detailsColor: ColorToken;
  /** Undefined outside selection mode. */
  isSelected: boolean | undefined;
  /** The press handler and the accessibility props of the item itself. */
  touchableProps: TouchableProps;
  onMenuPress: () => void;
}
