import merge from 'lodash/merge.js';
import en from '../../assets/locales/en.json';
import ja from '../../assets/locales/ja.json';
import account from '../../assets/locales/parts/account.json';
import settings from '../../assets/locales/parts/settings.json';
import sync from '../../assets/locales/parts/sync.json';
import ai from '../../assets/locales/parts/ai.json';
import subscription from '../../assets/locales/parts/subscription.json';
import review from '../../assets/locales/parts/review.json';
import weeklyReport from '../../assets/locales/parts/weeklyReport.json';
import companion from '../../assets/locales/parts/companion.json';
import journal from '../../assets/locales/parts/journal.json';
import mood from '../../assets/locales/parts/mood.json';
import privacy from '../../assets/locales/parts/privacy.json';
import help from '../../assets/locales/parts/help.json';
import stats from '../../assets/locales/parts/stats.json';
import plans from '../../assets/locales/parts/plans.json';
import vocabulary from '../../assets/locales/parts/vocabulary.json';
import questions from '../../assets/locales/parts/questions.json';
import transfer from '../../assets/locales/parts/transfer.json';
import focusLock from '../../assets/locales/parts/focusLock.json';
import essay from '../../assets/locales/parts/essay.json';

export const translations = merge(
  { en, ja },
  account,
  settings,
  sync,
  ai,
  subscription,
  review,
  weeklyReport,
  companion,
  journal,
  mood,
  privacy,
  help,
  stats,
  plans,
  vocabulary,
  questions,
  transfer,
  focusLock,
  essay,
);
