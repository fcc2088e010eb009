import { AddSessionScreen, SessionScreen, SessionsScreen, TitleScreen } from '../../components/sessions';

export default [
  { path: '/sessions', title: 'sessions.title', screen: SessionsScreen },
  { path: '/sessions/new', title: 'sessions.add', screen: AddSessionScreen },
  { path: '/sessions/:id', title: 'sessions.session', screen: SessionScreen },
  { path: '/sessions/:id/title', title: 'sessions.timeSpent', screen: TitleScreen },
];
