import type { SearchFilters } from '@/lib/search/search-filters';

export type FilterControlProps = {
  filters: SearchFilters;
  onChange: (changes: Partial<SearchFilters>) => void;
};
