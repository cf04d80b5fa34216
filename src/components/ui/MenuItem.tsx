import type { ReactElement } from 'react';

import { useCloseSheet } from '@/contexts/SheetContext';

import { ListRow, type ListRowProps } from './ListRow';

interface MenuItemProps extends Omit<ListRowProps, 'onPress'> {
  onPress: () => void;
}

/** A row of an action sheet. It closes the sheet and then calls `onPress`. */
export function MenuItem({ onPress, ...rowProps }: MenuItemProps): ReactElement {
  const closeSheet = useCloseSheet();

  function handlePress(): void {
    closeSheet();
    onPress();
  }

  return <ListRow onPress={handlePress} {...rowProps} />;
}
