import account from './routes/account';
import ai from './routes/ai';
import companion from './routes/companion';
import essay from './routes/essay';
import focusLock from './routes/focusLock';
import help from './routes/help';
import home from './routes/home';
import journal from './routes/journal';
import plans from './routes/plans';
import privacy from './routes/privacy';
import questions from './routes/questions';
import review from './routes/review';
import search from './routes/search';
import sessions from './routes/sessions';
import settings from './routes/settings';
import stats from './routes/stats';
import subjects from './routes/subjects';
import subscription from './routes/subscription';
import timer from './routes/timer';
import transfer from './routes/transfer';
import vocabulary from './routes/vocabulary';
import weeklyReport from './routes/weeklyReport';

const tab = (name, icon, ...routes) => ({ name, icon, routes: routes.flat() });

/** A route is `{path, title, screen}`, where `title` is a key of the locale files. A tab opens on its first. */
export const SIGNED_IN = [
  tab('home', 'home', home, timer, sessions, search, plans, vocabulary, review),
  tab('stats', 'stats-chart', stats),
  tab('companion', 'chatbubble-ellipses', journal, companion, help),
  tab('tools', 'sparkles', ai, essay, questions, weeklyReport),
  tab('settings', 'settings', settings, subjects, transfer, subscription, privacy, focusLock),
];

export const SIGNED_OUT = [tab('account', 'person', account)];
