export interface ShowcaseService {}
