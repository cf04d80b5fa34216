import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The content of a text element: the number of search results, which a screen reader also announces. */
export function ResultCount({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  const text = t('library.search.resultCount', { count });
  useAnnouncement(text);

  return <>{text}</>;
}
