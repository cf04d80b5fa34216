import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { truncateName } from '@/domain/library/names';

export function NoResults({ query }: { query: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('library.search.noResultsTitle')}
      message={t('library.search.noResultsMessage', { query: truncateName(query) })}
    />
  );
}
