import type { Track } from '../../../core/content/tracks';

/** The cache can always be fetched again, so a new version simply drops the old one. */
const CACHE_VERSION = 1;
/** The outbox cannot. A new version needs a migration. */
const OUTBOX_VERSION = 1;

export const ALL_CACHES = 'cache/';
export const CACHE = `${ALL_CACHES}v${CACHE_VERSION}/`;
export const COURSES = `${CACHE}course/`;

/** Every key that the app stores under. One that ends in a slash is a folder of small pieces. */
export const KEYS = {
  account: 'account',
  signOutOwed: 'sign-out-owed',
  mailedLink: 'mailed-link',
  theme: 'theme',
  course: (track: Track) => `${COURSES}${track}/`,
  log: (userId: string) => `${CACHE}log/${userId}/`,
  digest: (userId: string) => `${CACHE}digest/${userId}`,
  learner: (userId: string) => `learner/${userId}/`,
  lastTrack: (userId: string) => `learner/${userId}/last-track`,
  outbox: (userId: string) => `learner/${userId}/outbox/v${OUTBOX_VERSION}/`,
  purchaseBegun: (userId: string) => `learner/${userId}/purchase-begun`,
  reminderDeclined: (userId: string) => `learner/${userId}/reminder-declined`,
  syncNotes: (userId: string) => `learner/${userId}/sync`,
};
