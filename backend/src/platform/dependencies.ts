import type { Member, Shop } from '@chairday/domain';
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';
import { parseSettings, type Settings } from './settings';

/** Everything that a handler takes from outside, the clock included. */
export interface Dependencies {
  db: Firestore;
  auth: Auth;
  settings: Settings;
  now: number;
}

export interface PublicContext extends Dependencies {
  clientAddress: string;
}

export interface UserContext extends Dependencies {
  user: { id: string; email: string };
}

/** For code that also runs without a member: the portal, triggers and scheduled jobs. */
export interface ShopContext extends Dependencies {
  shop: Shop;
}

export interface MemberContext extends UserContext, ShopContext {
  member: Member;
}

export function createDependencies(): Dependencies {
  const app = getApps()[0] ?? initializeApp();
  return { db: getFirestore(app), auth: getAuth(app), settings: parseSettings(process.env), now: Date.now() };
}
