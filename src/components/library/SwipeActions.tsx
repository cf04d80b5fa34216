import type { ReactElement } from 'react';

import type { LibraryItem } from '@/domain/library/library';

import { ItemActionButton } from './ItemActionButton';
import { useItemActions, type ItemActionName } from './useItemActions';

interface SwipeActionsProps {
  item: LibraryItem;
  onActionPress: () => void;
}

const SWIPE_ACTION_NAMES: readonly ItemActionName[] = [
  'rename',
  'duplicate',
  'move',
  'lock',
  'unlock',
  'delete',
];

export function isSwipeAction(name: ItemActionName): boolean {
  return SWIPE_ACTION_NAMES.includes(name);
}

export function SwipeActions({ item, onActionPress }: SwipeActionsProps): ReactElement[] {
  return useItemActions(item)
    .filter(({ name }) => isSwipeAction(name))
    .map(({ name, onPress }) => (
      <ItemActionButton
        key={name}
        name={name}
        onPress={() => {
          onActionPress();
          onPress();
        }}
      />
    ));
}
