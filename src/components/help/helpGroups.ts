import type { LucideIcon } from 'lucide-react-native';
import Archive from 'lucide-react-native/icons/archive';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Hash from 'lucide-react-native/icons/hash';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Move from 'lucide-react-native/icons/move';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import Palette from 'lucide-react-native/icons/palette';
import Repeat from 'lucide-react-native/icons/repeat';
import Rows3 from 'lucide-react-native/icons/rows-3';
import Ruler from 'lucide-react-native/icons/ruler';

import type helpText from '@/locales/en/help.json';

export interface HelpTopic {
  key: keyof typeof helpText.topics;
  icon: LucideIcon;
}

export const HELP_GROUPS: readonly { key: keyof typeof helpText.groups; topics: readonly HelpTopic[] }[] = [
  {
    key: 'editor',
    topics: [
      { key: 'zoom', icon: Move },
      { key: 'paint', icon: Paintbrush },
      { key: 'headers', icon: Rows3 },
      { key: 'nudge', icon: ArrowUpDown },
      { key: 'columnColors', icon: Palette },
      { key: 'warpPlan', icon: Ruler },
    ],
  },
  {
    key: 'tracker',
    topics: [
      { key: 'counts', icon: Hash },
      { key: 'advance', icon: Keyboard },
      { key: 'repeat', icon: Repeat },
    ],
  },
  {
    key: 'library',
    topics: [
      { key: 'drag', icon: FolderInput },
      { key: 'backup', icon: Archive },
    ],
  },
];
