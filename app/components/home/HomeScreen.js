import { justStudied } from '#domain/sessions/recent.js';
import { StyleSheet } from 'react-native';
import { useSyncStatus } from '../../api/sync';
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
import { useShelf } from '../books';
import { Greeting } from '../companion';
import { FollowUpRow, useFollowUps } from '../followUps';
import { AfterSessionMood } from '../mood';
import { ActivePlans } from '../plans';
import { SessionRow } from '../sessions';
import { Finished, ReadingNow } from '../shelf';
import { SubjectSetUp } from '../subjects';
import { SyncNotices, SyncStatus } from '../sync';
import { startTimer } from '../timer';
import { Shortcuts } from './Shortcuts';
import { Today } from './Today';

const SHOWN = 3;

function SearchBar() {
  const t = useT();
  const { card } = useColors();
  return (
    <Tap onPress={() => go('/search')} style={[styles.search, { backgroundColor: card }]}>
      <Icon name="search" size={18} tone="secondary" />
      <Text control tone="secondary">
        {t('search.title')}
      </Text>
    </Tap>
  );
}

function FollowUps() {
  const t = useT();
  const followUps = useFollowUps({ limit: SHOWN });
  const someTicked = useRecords('followUp').some(({ data }) => data.done && !data.fromJournal);
  if (!followUps.length && !someTicked) return null;
  return (
    <Section title={t('followUps.title')}>
      {followUps.map((followUp) => (
        <FollowUpRow key={followUp.key} followUp={followUp} onStart={startTimer} />
      ))}
      <Row tone="primary" title={t('followUps.all')} to="/follow-ups" />
    </Section>
  );
}

function RecentSessions() {
  const t = useT();
  const recent = useRecords('session').slice(-SHOWN).reverse();
  // Until a long pull ends, the newest sessions here may be years old.
  const isPulling = useSyncStatus(({ progress }) => progress !== null);
  if (!recent.length || isPulling) return null;
  return (
    <Section title={t('home.recent')}>
      {recent.map((session) => (
        <SessionRow key={session.id} dated session={session} />
      ))}
      <Row tone="primary" title={t('home.allSessions')} to="/sessions" />
    </Section>
  );
}

export function HomeScreen() {
  const t = useT();
  const session = justStudied(useRecords('session'), Date.now());
  const book = useShelf((shelf) => shelf.of(session));
  return (
    <Screen
      wide
      refreshes
      action={<IconButton icon="add" size={26} label={t('sessions.add')} onPress={() => go('/sessions/new')} />}
    >
      <SearchBar />
      <SyncNotices />
      <Columns
        left={
          <>
            {book?.state === 'finished' ? <Finished book={book} /> : <Greeting />}
            <SubjectSetUp />
            <Today />
            {session && <AfterSessionMood sessionId={session.id} />}
            <Shortcuts />
            <ReadingNow />
          </>
        }
        right={
          <>
            <ActivePlans />
            <FollowUps />
            <RecentSessions />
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
