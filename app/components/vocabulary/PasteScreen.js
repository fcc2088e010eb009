import { MAX_PASTED_ROWS, readPastedCards } from '#domain/vocabulary/paste.js';
import { newCard } from '#domain/vocabulary/schedule.js';
import { useMemo } from 'react';
import { object } from 'yup';
import { records, useRecord } from '../../stores/records';
import { Button, Field, Row, Screen, Section, toast, useForm, useT } from '../../ui';
import { Gone } from './Gone';
import { showDeck } from './showDeck';

const SHOWN = 5;

function problemOf({ cards, badRows, tooMany }, t) {
  if (tooMany) return t('vocabulary.paste.tooMany', { max: MAX_PASTED_ROWS });
  const rows = badRows.slice(0, SHOWN).join(', ') + (badRows.length > SHOWN ? '…' : '');
  if (badRows.length) return t('vocabulary.paste.badRows', { rows, count: badRows.length });
  return cards.length ? undefined : t('errors.required');
}

export function PasteScreen({ route }) {
  const t = useT();
  const { deckId } = route.params;
  const deck = useRecord(deckId);
  const form = useForm({
    draft: `paste/${deckId}`,
    initialValues: { rows: '' },
    schema: object(),
    validate({ rows }) {
      const problem = problemOf(readPastedCards(rows), t);
      return problem && { rows: problem };
    },
    async onSubmit({ rows }) {
      const { cards } = readPastedCards(rows);
      // A millisecond apart, so that they come up for review in the order in which they were pasted.
      const first = Date.now() - cards.length;
      await records.save(cards.map((fields, at) => ({ type: 'card', data: newCard(deckId, fields, first + at) })));
      showDeck(deckId);
      toast(t('vocabulary.paste.added', { count: cards.length }));
    },
  });
  const { cards } = useMemo(() => readPastedCards(form.values.rows), [form.values.rows]);
  if (deck?.type !== 'deck') return <Gone />;

  return (
    <Screen footer={<Button label={t('vocabulary.paste.add', { count: cards.length })} onPress={form.submit} />}>
      <Field
        label={t('vocabulary.paste.rows')}
        hint={t('vocabulary.paste.hint')}
        placeholder={t('vocabulary.paste.example')}
        lines={6}
        autoCapitalize="none"
        inputStyle={{ maxHeight: 320 }}
        {...form.field('rows')}
      />
      {cards.length > 0 && (
        <Section
          title={t('vocabulary.paste.preview')}
          note={cards.length > SHOWN && t('vocabulary.paste.more', { count: cards.length - SHOWN })}
        >
          {cards.slice(0, SHOWN).map(({ term, meaning }, at) => (
            <Row key={at} title={term} detail={meaning} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
