import about from '../components/about/screens.js';
import account from '../components/account/screens.js';
import ai from '../components/ai/screens.js';
import companion from '../components/companion/screens.js';
import essay from '../components/essay/screens.js';
import focusLock from '../components/focusLock/screens.js';
import help from '../components/help/screens.js';
import home from '../components/home/screens.js';
import journal from '../components/journal/screens.js';
import plans from '../components/plans/screens.js';
import privacy from '../components/privacy/screens.js';
import questions from '../components/questions/screens.js';
import review from '../components/review/screens.js';
import search from '../components/search/screens.js';
import sessions from '../components/sessions/screens.js';
import settings from '../components/settings/screens.js';
import shelf from '../components/shelf/screens.js';
import stats from '../components/stats/screens.js';
import subjects from '../components/subjects/screens.js';
import subscription from '../components/subscription/screens.js';
import sync from '../components/sync/screens.js';
import timer from '../components/timer/screens.js';
import transfer from '../components/transfer/screens.js';
import vocabulary from '../components/vocabulary/screens.js';
import weeklyReport from '../components/weeklyReport/screens.js';

const tab = (name, icon, ...screens) => ({ name, icon, screens: screens.flat() });

const TABS = [
  tab('home', 'home', home, timer, sessions, shelf, search, plans, vocabulary, review, sync),
  tab('stats', 'stats-chart', stats),
  tab('companion', 'chatbubble-ellipses', journal, companion, help),
  tab('tools', 'sparkles', ai, essay, questions, weeklyReport),
  tab('settings', 'settings', settings, subjects, transfer, subscription, privacy, focusLock, account, about),
];

/**
 * The tabs as `{name, icon, screens}`. Each opens on its first screen. A feature's screens.js lists its own as:
 * - `path`: the link, such as `/sessions/:id`;
 * - `title`: a key of the locale files;
 * - `load()`: the component, so that its code runs only once it is opened, and Node can read this table;
 * - `search`, optional: Find a tool lists it, by its title and the words at `search.keywords.<search>`;
 * - `records`, optional: the type of record that each `:param` names;
 * - `views`, optional: `{path, title, search}` for each part of the screen that has a link of its own;
 * - `early`, optional: it is shown while a large store is still loading, when lists hold only their newest records;
 * - `platform`, optional: it is shown only there.
 */
export const tabsOn = (platform) =>
  TABS.map((each) => ({
    ...each,
    screens: each.screens.filter((screen) => (screen.platform ?? platform) === platform),
  }));
