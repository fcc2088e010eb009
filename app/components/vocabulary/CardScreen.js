import { dayOf } from '#domain/dates.js';
import { CARD_LIMITS, card as cardType } from '#domain/records/vocabulary.js';
import { newCard } from '#domain/vocabulary/schedule.js';
import { records, useRecord } from '../../stores/records';
import {
  Button,
  Field,
  FormFooter,
  goBack,
  Row,
  Screen,
  Section,
  toast,
  trySaving,
  useForm,
  useFormat,
  useT,
  useToday,
} from '../../ui';
import { Gone } from './Gone';
import { showDeck } from './showDeck';

const wording = cardType.schema.pick(['term', 'reading', 'meaning', 'examples', 'collocations']);

const linesOf = (text) =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);

const toValues = ({ term = '', reading, meaning = '', examples = [], collocations = [] }) => ({
  term,
  reading: reading ?? '',
  meaning,
  examples: examples.join('\n'),
  collocations: collocations.join('\n'),
});

const toData = ({ term, reading, meaning, examples, collocations }) => ({
  term: term.trim(),
  reading: reading.trim() || null,
  meaning: meaning.trim(),
  examples: linesOf(examples),
  collocations: linesOf(collocations),
});

function NextReview({ card }) {
  const t = useT();
  const format = useFormat();
  const day = dayOf(card.data.dueAt);
  return (
    <Section>
      <Row title={t('vocabulary.card.nextReview')} value={day > useToday() ? format.day(day) : t('common.today')} />
    </Section>
  );
}

function CardForm({ deckId, card }) {
  const t = useT();
  const form = useForm({
    draft: `card/${card?.id ?? deckId}`,
    initialValues: toValues(card?.data ?? {}),
    schema: wording,
    toData,
    record: card,
    async onSubmit(fields, { opened }) {
      await records.save({
        type: 'card',
        id: card?.id,
        data: card ? fields : newCard(deckId, fields, Date.now()),
        opened,
      });
      showDeck(deckId);
    },
  });

  const remove = () =>
    trySaving(async () => {
      const undo = await records.remove(card.id, { opened: form.opened });
      form.discard();
      showDeck(deckId);
      toast(t('vocabulary.card.deleted'), { undo });
    });

  const field = (name) => ({ label: t(`vocabulary.card.${name}`), ...form.field(name) });
  // A fault in one line is reported under its place in the list, such as `examples[2]`.
  const listField = (name) => ({
    ...field(name),
    hint: t('vocabulary.card.onePerLine'),
    error: Object.keys(form.errors).some((path) => path.startsWith(name)) && t('vocabulary.card.tooMany', CARD_LIMITS),
  });

  return (
    <Screen footer={<FormFooter form={form} onDiscard={goBack} />}>
      <Field {...field('term')} limit={CARD_LIMITS.term} autoCapitalize="none" />
      <Field
        {...field('reading')}
        limit={CARD_LIMITS.reading}
        hint={t('vocabulary.card.readingHint')}
        autoCapitalize="none"
      />
      <Field {...field('meaning')} limit={CARD_LIMITS.meaning} lines={2} autoCapitalize="none" />
      <Field {...listField('examples')} lines={3} />
      <Field {...listField('collocations')} lines={2} autoCapitalize="none" />
      {card && <NextReview card={card} />}
      {card && <Button destructive kind="outlined" label={t('vocabulary.card.delete')} onPress={remove} />}
    </Screen>
  );
}

export function CardScreen({ route }) {
  const { deckId, cardId } = route.params;
  const [deck, card] = [useRecord(deckId), useRecord(cardId)];
  return deck?.type === 'deck' && (!cardId || card?.type === 'card') ? (
    <CardForm deckId={deckId} card={card} />
  ) : (
    <Gone />
  );
}
