export const ROW = { display: 'flex', alignItems: 'center' } as const;
export const COLUMN = { display: 'flex', flexDirection: 'column' } as const;
export const CENTERED = { ...ROW, justifyContent: 'center', flexShrink: 0 } as const;
export const ONE_LINE = { overflow: 'hidden', whiteSpace: 'nowrap', textOverflow: 'ellipsis' } as const;
