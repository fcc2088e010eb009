import { DECK_LIMITS, deck as deckType } from '#domain/records/vocabulary.js';
import { records, useRecord } from '../../stores/records';
import { Button, confirm, Field, FormFooter, go, goBack, Screen, toast, trySaving, useForm, useT } from '../../ui';
import { Gone } from './Gone';
import { NewPerDayField } from './NewPerDayField';
import { showDeck } from './showDeck';

function DeckForm({ deck }) {
  const t = useT();
  const form = useForm({
    draft: `deck/${deck?.id ?? 'new'}`,
    initialValues: deck?.data ?? { name: '', language: t('vocabulary.english') },
    schema: deckType.schema,
    toData: ({ name, language, newPerDay }) => ({ name: name.trim(), language: language.trim(), newPerDay }),
    record: deck,
    async onSubmit(data, { opened }) {
      const { id } = await records.save({ type: 'deck', id: deck?.id, data, opened });
      showDeck(id);
    },
  });

  async function remove() {
    const cardIds = records.list('card').flatMap(({ id, data }) => (data.deckId === deck.id ? [id] : []));
    const question = {
      title: t('vocabulary.deck.deleteQuestion', { name: deck.data.name }),
      message: t('vocabulary.deck.deleteCards', { count: cardIds.length }),
      action: t('common.delete'),
      destructive: true,
    };
    if (cardIds.length && !(await confirm(question))) return;
    await trySaving(async () => {
      const undo = await records.remove([deck.id, ...cardIds]);
      form.discard();
      go('/vocabulary');
      toast(t('vocabulary.deck.deleted'), { undo });
    });
  }

  return (
    <Screen footer={<FormFooter form={form} onDiscard={goBack} />}>
      <Field label={t('vocabulary.deck.name')} limit={DECK_LIMITS.name} {...form.field('name')} />
      <Field
        label={t('vocabulary.deck.language')}
        hint={t('vocabulary.deck.languageHint')}
        limit={DECK_LIMITS.language}
        {...form.field('language')}
      />
      <NewPerDayField {...form.field('newPerDay')} />
      {deck && <Button destructive kind="outlined" label={t('vocabulary.deck.delete')} onPress={remove} />}
    </Screen>
  );
}

export function DeckFormScreen({ route }) {
  const id = route.params?.deckId;
  const deck = useRecord(id);
  return !id || deck?.type === 'deck' ? <DeckForm deck={deck} /> : <Gone />;
}
