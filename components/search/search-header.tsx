import type { ReactNode } from 'react';

import { Notice, useLayout } from '@/design-system';
import { MIN_SEARCH_QUERY_LENGTH } from '@/domain/limits';
import type { Dictionary } from '@/lib/i18n/dictionaries';
import { useI18n } from '@/lib/i18n/i18n-context';
import {
  isSearchable,
  toSearchQuery,
  type SearchCriteria,
  type SearchScope,
} from '@/lib/search/search-criteria';

import { Breadcrumb } from '../catalog/breadcrumb';
import { CategoryBreadcrumb } from '../catalog/category-breadcrumb';
import { SearchBar } from './search-bar';

type SearchHeaderProps = { criteria: SearchCriteria; onTextChange: (text: string) => void };

export function SearchHeader({ criteria, onTextChange }: SearchHeaderProps): ReactNode {
  const { t } = useI18n();
  const { isCompact } = useLayout();
  const { text, scope } = criteria;
  const isTextTooShort = text.trim() !== '' && toSearchQuery(text) === undefined;

  return (
    <>
      <SearchBar
        text={text}
        placeholder={isCompact ? t.search.fieldLabel : getPlaceholder(scope, t)}
        autoFocus={!isSearchable(criteria)}
        onTextChange={onTextChange}
      />
      <ScopeBreadcrumb {...scope} />
      {isTextTooShort && <Notice variant="plain" message={t.search.queryTooShort(MIN_SEARCH_QUERY_LENGTH)} />}
    </>
  );
}

function getPlaceholder({ categoryId, isNew }: SearchScope, t: Dictionary): string {
  if (categoryId !== undefined) return t.search.categoryPlaceholder;
  return isNew ? t.search.newProductsPlaceholder : t.search.placeholder;
}

function ScopeBreadcrumb({ categoryId, isNew }: SearchScope): ReactNode {
  const { t } = useI18n();
  if (categoryId !== undefined) return <CategoryBreadcrumb categoryId={categoryId} />;
  return isNew && <Breadcrumb ancestors={[]} currentName={t.search.newProducts} />;
}
