import { useMemo } from 'react';
import { useRecord } from '../../stores/records';
import { Card, Screen, Text, useT } from '../../ui';
import { SessionList } from './SessionList';
import { MissingSession } from './SessionScreen';
import { useTitleTotals } from './TitleSummary';

function Title({ session }) {
  const t = useT();
  const { sessions, summary, lastPage } = useTitleTotals(session);
  const newestFirst = useMemo(() => [...sessions].reverse(), [sessions]);
  const totals = (
    <Card>
      <Text heading variant="title">
        {session.data.content || t('sessions.untitled')}
      </Text>
      <Text>{summary}</Text>
      {lastPage ? <Text tone="secondary">{t('sessions.lastPage', { page: lastPage })}</Text> : null}
    </Card>
  );
  return (
    <Screen scroll={false}>
      <SessionList sessions={newestFirst} ListHeaderComponent={totals} />
    </Screen>
  );
}

export function TitleScreen({ route }) {
  const session = useRecord(route.params.id);
  return session?.type === 'session' ? <Title session={session} /> : <MissingSession />;
}
