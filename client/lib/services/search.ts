export interface SearchService {}
