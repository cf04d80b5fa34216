import type { ReactElement } from 'react';

import type { LibraryItem } from '@/domain/library/library';

import { ChartCover } from './ChartCover';
import { FolderCover } from './FolderCover';
import { ProjectCover } from './ProjectCover';

interface ItemCoverProps {
  item: LibraryItem;
  width: number;
}

/** The 3:4 tile of any library item. */
export function ItemCover({ item, width }: ItemCoverProps): ReactElement {
  switch (item.kind) {
    case 'chart':
      return <ChartCover summary={item} width={width} />;
    case 'folder':
      return <FolderCover folderId={item.id} width={width} />;
    case 'project':
      return <ProjectCover project={item} width={width} />;
  }
}
