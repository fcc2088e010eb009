import { planCards } from '#domain/transfer/cards.js';
import { createPacer } from '#domain/transfer/pacing.js';
import { MAX_PASTED_ROWS, readCardList } from '#domain/vocabulary/paste.js';
import partition from 'lodash/partition.js';
import { useEffect, useState } from 'react';
import { object } from 'yup';
import { logError } from '../../stores/errorLog';
import { records, useRecord } from '../../stores/records';
import { Button, Field, Notice, Row, Screen, Section, toast, useForm, useT } from '../../ui';
import { currentAccount, listed, Skipped } from '../transfer';
import { Gone } from './Gone';
import { NewPerDayField } from './NewPerDayField';
import { showDeck } from './showDeck';

const SHOWN = 5;
const FAULTS = ['oneSide', 'longCard'];
const NOTHING = { cards: [], faults: [], repeats: [], namesakes: [] };

/** The plan for a pasted text, with its `cards`, and its skipped lines as `faults` to mend and harmless `repeats`. */
async function planPasted(text, choices, signal) {
  const pacer = createPacer({ signal });
  const list = await readCardList(text, pacer);
  if (list.rows.length > MAX_PASTED_ROWS) return { ...NOTHING, tooMany: true };
  const plan = await planCards({ ...list, isPasted: true }, choices, currentAccount(), pacer);
  const [faults, repeats] = partition(plan.skipped, ({ reason }) => FAULTS.includes(reason));
  return { ...plan, faults, repeats, cards: plan.changes.filter(({ type }) => type === 'card') };
}

function usePastedPlan(text, deckId) {
  const [plan, setPlan] = useState(NOTHING);
  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    planPasted(text, { deckId }, signal).then(
      (next) => signal.aborted || setPlan(next),
      (error) => signal.aborted || logError(error, 'paste'),
    );
    return () => controller.abort();
  }, [text, deckId]);
  return plan;
}

function problemOf({ cards, faults, repeats, tooMany }, t) {
  if (tooMany) return t('vocabulary.paste.tooMany', { max: MAX_PASTED_ROWS });
  const rows = listed(
    faults.map(({ row }) => row),
    SHOWN,
    t,
  );
  if (faults.length) return t('vocabulary.paste.badRows', { rows, count: faults.length });
  if (cards.length) return undefined;
  return t(repeats.length ? 'vocabulary.paste.nothingNew' : 'errors.required');
}

export function PasteScreen({ route }) {
  const t = useT();
  const { deckId } = route.params;
  const deck = useRecord(deckId);
  const form = useForm({
    draft: `paste/${deckId}`,
    initialValues: { rows: '', newPerDay: deck?.data.newPerDay },
    schema: object(),
    async onSubmit({ rows, newPerDay }, { setFieldError }) {
      const plan = await planPasted(rows, { deckId, newPerDay });
      const problem = problemOf(plan, t);
      if (problem) return (setFieldError('rows', problem), false);
      await records.save(plan.changes);
      showDeck(deckId);
      return toast(t('vocabulary.paste.added', { count: plan.cards.length }));
    },
  });
  const { cards, repeats, namesakes } = usePastedPlan(form.values.rows, deckId);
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
          {cards.slice(0, SHOWN).map(({ data }, at) => (
            <Row key={at} title={data.term} detail={data.meaning} />
          ))}
        </Section>
      )}
      {namesakes.length > 0 && <Notice message={t('transfer.namesakes', { terms: listed(namesakes, 20, t) })} />}
      {repeats.length > 0 && <Skipped skipped={repeats} />}
      {cards.length > SHOWN && <NewPerDayField {...form.field('newPerDay')} />}
    </Screen>
  );
}
