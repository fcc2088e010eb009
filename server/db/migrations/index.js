import * as accounts from './001-accounts.js';
import * as sync from './002-sync.js';
import * as ai from './003-ai.js';
import * as syncHistory from './004-sync-history.js';
import * as accountStates from './005-account-states.js';
import * as followUps from './006-follow-ups.js';
import * as reportIndex from './006-report-index.js';

/** Each runs once, in name order, on SQLite and PostgreSQL alike. Times are `bigint` milliseconds. */
export const migrations = {
  '001-accounts': accounts,
  '002-sync': sync,
  '003-ai': ai,
  '004-sync-history': syncHistory,
  '005-account-states': accountStates,
  '006-follow-ups': followUps,
  '006-report-index': reportIndex,
};
