/** A `blocks` document, as its blocker sees it. */
export interface Block {
  blockedId: string;
  /** Their name when they were blocked. The server adds it, where the blocker could see it. */
  blockedName: string | null;
  createdAt: number;
}
