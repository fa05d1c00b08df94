import type { Firestore } from 'firebase-admin/firestore';

export interface Links {
  siteUrl: string;
  appLinkBase: string;
}

export interface Site extends Links {
  db: Firestore;
}

export interface Answer {
  status: number;
  headers: Record<string, string>;
  body: string | Buffer;
}
