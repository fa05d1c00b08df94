const BOX = { display: 'flex', boxSizing: 'border-box' } as const;

export const ROW = { ...BOX, alignItems: 'center' } as const;
export const COLUMN = { ...BOX, flexDirection: 'column' } as const;
export const CENTERED = { ...ROW, justifyContent: 'center', flexShrink: 0 } as const;
export const ONE_LINE = { overflow: 'hidden', whiteSpace: 'nowrap', textOverflow: 'ellipsis' } as const;
