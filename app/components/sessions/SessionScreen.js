import { useState } from 'react';
import { useRecord } from '../../stores/records';
import { Empty, goBack, Screen, useT } from '../../ui';
import { SessionEditor } from './SessionEditor';

export function MissingSession() {
  const t = useT();
  return (
    <Screen>
      <Empty icon="time-outline" title={t('sessions.missing')} message={t('sessions.missingHint')} />
    </Screen>
  );
}

export function SessionScreen({ route }) {
  const live = useRecord(route.params.id);
  // The form stays when its session is deleted: it is sliding away, or it holds typing that must not be lost.
  const [session, setSession] = useState(live);
  if (live && live !== session) setSession(live);
  if (session?.type !== 'session') return <MissingSession />;
  return (
    <Screen scroll={false}>
      <SessionEditor session={session} onDone={goBack} />
    </Screen>
  );
}
