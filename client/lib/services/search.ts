import type { SearchPage, SearchRequest } from '@sparedex/domain/search/types';

export interface SearchService {
  page(request: SearchRequest): Promise<SearchPage>;
}
