import { entryDay } from '#domain/journal/entries.js';
import { latestReflections } from '#domain/journal/thread.js';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords } from '../../stores/records';
import { toast, useFormat, useT, useToday } from '../../ui';
import { CrisisSheet } from '../help';
import { Composer } from './composer/Composer';
import { changeDraft } from './composer/useComposer';
import { Conversation } from './conversation/Conversation';
import { Prompt } from './conversation/Prompt';
import { DayBar, DayReview, EmptyDay, NoMatch, SearchBar } from './Filters';
import { useFoundEntries } from './useFoundEntries';

/** The entries above the composer. A `query` that is not null searches them, and otherwise a `day` narrows them. */
export function Chat({ query, setQuery, day, setDay }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const input = useRef(null);
  const list = useRef(null);
  // Until an entry is opened (its id) or closed (null), the open one is today's latest.
  const [chosen, setChosen] = useState(undefined);
  const [worrying, setWorrying] = useState(null);
  const entries = useRecords('mood');
  const found = useFoundEntries(entries, { query, day });
  const reflections = useRecords('reflection');
  const reflectionOf = useMemo(() => latestReflections(reflections), [reflections]);
  const searching = query !== null;
  const todays = entries.findLast((entry) => entryDay(entry) === today);
  const blankPage = !searching && !day && !todays?.data.text;
  const openId = chosen === undefined && !searching ? todays?.id : chosen;
  const lastReply = !day && openId && openId === entries.at(-1)?.id ? reflectionOf.get(openId) : undefined;

  const on = useMemo(
    () => ({
      open: setChosen,
      crisis: setWorrying,
      write(fields) {
        changeDraft(fields);
        setQuery(null);
        input.current?.focus();
      },
    }),
    [setQuery],
  );

  function show(entry) {
    setChosen(entry.id);
    if (entryDay(entry) !== day) setDay(undefined);
    list.current?.scrollToOffset({ offset: 0, animated: false });
    if (!entry.data.clock && entryDay(entry) !== day)
      toast(t('journal.savedUnder', { day: format.day(entryDay(entry)) }));
  }

  const nothing = searching ? <NoMatch /> : <EmptyDay day={day} onWrite={() => on.write({ date: day })} />;
  const footer = blankPage ? (
    <Prompt key={todays?.id} first={!entries.length} mood={todays?.data.mood} />
  ) : (
    !searching && day && <DayReview day={day} />
  );
  return (
    <>
      {searching ? (
        <SearchBar query={query} onChange={setQuery} count={found.length} />
      ) : (
        day && <DayBar day={day} onClear={() => setDay(undefined)} />
      )}
      {/* The composer comes first, or the Tab key would pass through every entry to reach it. */}
      <View style={styles.upwards}>
        {!searching && (
          <Composer
            inputRef={input}
            pastDay={day < today ? day : undefined}
            lastReply={lastReply}
            onLeaveDay={() => setDay(undefined)}
            onSaved={show}
            onCrisis={on.crisis}
          />
        )}
        <View style={styles.entries}>
          {found.length || blankPage ? (
            <Conversation
              // Other entries are another list, which starts from its latest.
              key={searching ? 'search' : day}
              entries={found}
              partial={searching}
              reflectionOf={reflectionOf}
              openId={openId}
              on={on}
              listRef={list}
              footer={footer || null}
            />
          ) : (
            nothing
          )}
        </View>
      </View>
      {worrying && <CrisisSheet text={worrying} onClose={() => setWorrying(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  upwards: { flex: 1, flexDirection: 'column-reverse' },
  entries: { flex: 1 },
});
