import { ENTRY_LIMIT } from '#domain/records/journal.js';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Field, IconButton, Inline, Text, useColors, useFormat, useT } from '../../../ui';
import { MoodPicker } from '../../mood';
import { feelingWords } from '../words';
import { DateSheet, FeelingsSheet } from './Sheets';
import { useComposer } from './useComposer';

/** Something that will be saved with the entry, and the way to take it off. */
function Attached({ text, remove, onRemove }) {
  return (
    <Inline spread gap={0} style={styles.attached}>
      <Text variant="callout" tone="secondary" numberOfLines={3}>
        {text}
      </Text>
      <IconButton icon="close" size={18} tone="secondary" label={remove} onPress={onRemove} />
    </Inline>
  );
}

/**
 * Enter only ever starts a new line, so the one that confirms an IME's composition cannot send. `context` goes to
 * `useComposer`.
 */
export function Composer({ inputRef, ...context }) {
  const t = useT();
  const format = useFormat();
  const colors = useColors();
  const { height } = useWindowDimensions();
  const { draft, question, change, setText, setDate, pickMood, canSend, send } = useComposer(context);
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  const needsMood = draft.feelings.length > 0 && !draft.mood && !draft.text.trim();

  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      style={[styles.composer, { borderColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {Boolean(question) && (
        <Attached text={question} remove={t('journal.stopAnswering')} onRemove={() => change({ replyTo: null })} />
      )}
      {draft.date && (
        <Attached
          text={t('journal.about', { day: format.day(draft.date) })}
          remove={t('journal.aboutToday')}
          onRemove={() => setDate(null)}
        />
      )}
      {draft.feelings.length > 0 && (
        <Attached
          text={feelingWords(t, draft.feelings)}
          remove={t('journal.clearFeelings')}
          onRemove={() => change({ feelings: [] })}
        />
      )}
      <Inline spread gap={0}>
        <View style={styles.faces}>
          <MoodPicker compact value={draft.mood} onChange={pickMood} />
        </View>
        <Inline gap={0}>
          <IconButton icon="pricetags-outline" label={t('journal.feelings')} onPress={() => setSheet('feelings')} />
          <IconButton icon="calendar-outline" label={t('journal.changeDate')} onPress={() => setSheet('date')} />
        </Inline>
      </Inline>
      <Field
        hideLabel
        ref={inputRef}
        label={t('journal.entry')}
        placeholder={t(question ? 'journal.answerHere' : 'journal.writeHere')}
        hint={needsMood ? t('errors.textOrMood') : undefined}
        lines={1}
        limit={ENTRY_LIMIT}
        value={draft.text}
        onChange={setText}
        inputStyle={{ maxHeight: Math.min(180, height / 4) }}
        right={
          <IconButton
            icon="arrow-up-circle"
            size={32}
            label={t('journal.send')}
            disabled={!canSend}
            onPress={send}
            style={styles.send}
          />
        }
      />
      {sheet === 'feelings' && (
        <FeelingsSheet draft={draft} onChange={(feelings) => change({ feelings })} onClose={close} />
      )}
      {sheet === 'date' && <DateSheet draft={draft} onChange={setDate} onClose={close} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  composer: { flexGrow: 0, borderTopWidth: StyleSheet.hairlineWidth },
  content: {
    width: '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingHorizontal: 6,
    paddingTop: 4,
    paddingBottom: 8,
    gap: 4,
  },
  attached: { paddingLeft: 10 },
  faces: { flex: 1, maxWidth: 280 },
  send: { alignSelf: 'flex-end' },
});
