import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { useRuntime } from '@/contexts/RuntimeContext';
import type { Project } from '@/domain/library/library';
import { getProjectPosition } from '@/domain/tracking/progress';
import { useFocusedStore } from '@/hooks/useFocusedStore';

import { CoverBadge } from './CoverBadge';
import { EmptyWarp } from './EmptyWarp';
import { ProgressBand } from './ProgressBand';
import { TileFrame } from './TileFrame';

interface ProjectCoverProps {
  project: Project;
  width: number;
}

export function ProjectCover({ project, width }: ProjectCoverProps): ReactElement {
  const { libraryStore, trackerStore } = useRuntime();
  const library = useFocusedStore(libraryStore, (state) => state.library);
  const trackStates = useFocusedStore(trackerStore, (state) => state.trackStates);
  const position = getProjectPosition(library, trackStates, project);

  return (
    <TileFrame width={width} background="accentSurface">
      {position ? (
        <ProgressBand summary={position.summary} rowIndex={position.rowIndex} coverWidth={width} />
      ) : (
        <EmptyWarp />
      )}
      <CoverBadge icon={Play} color="accent" coverWidth={width} />
    </TileFrame>
  );
}
