import { isDay } from '#domain/dates.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, Screen, useColors, useLayout, useT } from '../../ui';
import { LockButton, PinGate } from '../privacy';
import { Chat } from './Chat';
import { Overview } from './lookingBack/Overview';
import { Toolbar } from './Toolbar';

function Journal({ day, setDay }) {
  const t = useT();
  const { border } = useColors();
  const { wide } = useLayout();
  const [query, setQuery] = useState(null);

  function toggleDay(picked) {
    setQuery(null);
    setDay(picked === day ? undefined : picked);
  }

  const action = (
    <>
      <LockButton />
      {query === null ? (
        <IconButton icon="search" label={t('journal.search')} onPress={() => setQuery('')} />
      ) : (
        <IconButton icon="close" label={t('journal.endSearch')} onPress={() => setQuery(null)} />
      )}
    </>
  );

  return (
    <Screen scroll={false} action={action}>
      <View style={styles.panes}>
        <View style={styles.chat}>
          <Toolbar />
          <Chat query={query} setQuery={setQuery} day={day} setDay={setDay} />
        </View>
        {wide && (
          <View style={[styles.side, { borderColor: border }]}>
            <Overview selected={day} onSelect={toggleDay} />
          </View>
        )}
      </View>
    </Screen>
  );
}

/** `?day=` shows that day alone. */
export function JournalScreen({ route, navigation }) {
  const day = route.params?.day;
  const setDay = (next) => next !== day && navigation.setParams({ day: next });
  return (
    <PinGate>
      <Journal day={isDay(day) ? day : undefined} setDay={setDay} />
    </PinGate>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  chat: { flex: 1 },
  side: { width: '40%', minWidth: 344, maxWidth: 440, borderLeftWidth: StyleSheet.hairlineWidth },
});
