import { endOf } from '#domain/sessions/range.js';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../stores/records';
import {
  Columns,
  go,
  Icon,
  IconButton,
  RADIUS,
  Row,
  Screen,
  Section,
  Tap,
  Text,
  TOUCH,
  useColors,
  useT,
} from '../../ui';
import { Greeting } from '../companion';
import { FollowUpRow, useFollowUps } from '../followUps';
import { AfterSessionMood } from '../mood';
import { ActivePlans } from '../plans';
import { SessionRow } from '../sessions';
import { SubjectSetUp } from '../subjects';
import { SyncStatus } from '../sync';
import { useStartTimer } from '../timer';
import { Today } from './Today';

const SHOWN = 3;
const JUST_NOW_MS = 10 * 60_000;

function SearchBar() {
  const t = useT();
  const { card } = useColors();
  return (
    <Tap onPress={() => go('/search')} style={[styles.search, { backgroundColor: card }]}>
      <Icon name="search" size={18} tone="secondary" />
      <Text tone="secondary">{t('search.title')}</Text>
    </Tap>
  );
}

function FollowUps() {
  const t = useT();
  const start = useStartTimer();
  const followUps = useFollowUps({ limit: SHOWN + 1 });
  if (!followUps.length) return null;
  return (
    <Section title={t('followUps.title')}>
      {followUps.slice(0, SHOWN).map((followUp) => (
        <FollowUpRow key={followUp.key} followUp={followUp} onStart={start} />
      ))}
      {followUps.length > SHOWN && <Row tone="primary" title={t('followUps.all')} to="/follow-ups" />}
    </Section>
  );
}

function RecentSessions() {
  const t = useT();
  const recent = useRecords('session').slice(-SHOWN).reverse();
  if (!recent.length) return null;
  return (
    <Section title={t('home.recent')}>
      {recent.map((session) => (
        <SessionRow key={session.id} dated session={session} />
      ))}
      <Row tone="primary" title={t('home.allSessions')} to="/sessions" />
    </Section>
  );
}

/** The id of a session that ended in the last few minutes. */
function useJustStudied() {
  const latest = useRecords('session').at(-1);
  return latest && Math.abs(Date.now() - endOf(latest)) < JUST_NOW_MS ? latest.id : null;
}

export function HomeScreen() {
  const t = useT();
  const justStudied = useJustStudied();
  return (
    <Screen
      wide
      refreshes
      action={<IconButton icon="add" size={26} label={t('sessions.add')} onPress={() => go('/sessions/new')} />}
    >
      <SearchBar />
      <Columns
        left={
          <>
            <Greeting glad={Boolean(justStudied)} />
            <SubjectSetUp />
            <Today />
            {justStudied && <AfterSessionMood sessionId={justStudied} />}
          </>
        }
        right={
          <>
            <ActivePlans />
            <FollowUps />
            <RecentSessions />
            <Section title={t('home.more')}>
              <Row icon="flag-outline" title={t('home.plans')} to="/plans" />
              <Row icon="albums-outline" title={t('home.vocabulary')} to="/vocabulary" />
              <Row icon="moon-outline" title={t('home.review')} to="/review" />
            </Section>
          </>
        }
      />
      <SyncStatus />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    minHeight: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 12,
    borderRadius: RADIUS.group,
  },
});
