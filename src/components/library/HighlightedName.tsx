import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';
import { findMatchRange } from '@/domain/library/search';

const MAX_PREFIX_LENGTH = 32;

/** Keeps a match near the end of a long name within the two lines that a row shows. */
function shortenPrefix(prefix: string): string {
  const codePoints = Array.from(prefix);
  return codePoints.length > MAX_PREFIX_LENGTH ? `…${codePoints.slice(-MAX_PREFIX_LENGTH).join('')}` : prefix;
}

/** The content of a text element: `name`, with its first match of `query` marked. */
export function HighlightedName({ name, query }: { name: string; query: string }): ReactElement {
  const { colors } = useTheme();
  const range = findMatchRange(name, query);
  if (!range) return <>{name}</>;

  return (
    <>
      {shortenPrefix(name.slice(0, range.startIndex))}
      <Text style={{ color: colors.accent, backgroundColor: colors.accentSurface }}>
        {name.slice(range.startIndex, range.endIndex)}
      </Text>
      {name.slice(range.endIndex)}
    </>
  );
}
