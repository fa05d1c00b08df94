export interface ListService {}
