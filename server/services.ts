import type { JWTVerifyGetKey } from 'jose';
import type { AppleApi } from './auth/appleApi';
import type { Mailer } from './auth/mailer';
import type { ReceiptVerifier } from './billing/receipts';
import type { CoachModel } from './coach/model';
import type { CourseCache } from './content/courseCache';
import type { Database } from './database/database';
import type { Settings } from './settings';

/** The server's outside world, handed in by an entry point. */
export interface World {
  settings: Settings;
  database: Database;
  mailer: Mailer;
  now(): number;
  appleKeys: JWTVerifyGetKey;
  appleApi?: AppleApi;
  receipts?: ReceiptVerifier;
  coachModel?: CoachModel;
}

export interface Services extends World {
  course: CourseCache;
}
