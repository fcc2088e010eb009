import { records } from '../../../stores/records';
import { Section, SwitchRow, useT } from '../../../ui';
import { useSubjects } from '../../subjects';
import { NewPerDayField } from '../../vocabulary';
import { ChoiceRow } from './ChoiceRow';

function BookSubject({ plan, choose }) {
  const t = useT();
  const names = new Set([t('transfer.librarySubject'), ...useSubjects().active.map(({ name }) => name)]);
  return (
    <Section note={t('transfer.libraryNote')}>
      <ChoiceRow
        title={t('transfer.fields.subject')}
        options={[...names].map((name) => ({ value: name, label: name }))}
        value={plan.subject}
        onChange={(subject) => choose({ subject })}
      />
    </Section>
  );
}

function CardDeck({ plan, choices, choose }) {
  const t = useT();
  const decks = records.list('deck').map(({ id, data }) => ({ value: id, label: data.name }));
  const [firstId] = plan.deckIds;
  return (
    <>
      {decks.length > 0 && (
        <Section>
          <ChoiceRow
            title={t('transfer.deck')}
            options={[{ value: null, label: t('transfer.deckOfFile') }, ...decks]}
            value={choices.deckId ?? null}
            onChange={(deckId) => choose({ deckId })}
          />
        </Section>
      )}
      <NewPerDayField
        value={choices.newPerDay ?? records.get(firstId)?.data.newPerDay}
        onChange={(newPerDay) => choose({ newPerDay })}
      />
    </>
  );
}

/** Where things go, and what is done with those that the account has deleted or changed. */
export function Options(props) {
  const t = useT();
  const { file, plan, choices, choose } = props;
  const switchFor = (name, count, usual = false) =>
    count > 0 && (
      <SwitchRow
        title={t(`transfer.options.${name}`)}
        detail={t(`transfer.options.${name}Detail`, { count })}
        value={choices[name] ?? usual}
        onChange={(value) => choose({ [name]: value })}
      />
    );
  return (
    <>
      {file.kind === 'library' && plan.counts.book > 0 && <BookSubject {...props} />}
      {file.kind === 'cards' && plan.counts.card > 0 && <CardDeck {...props} />}
      {(plan.deleted > 0 || plan.older > 0) && (
        <Section>
          {switchFor('withDeleted', plan.deleted, file.kind === 'backup')}
          {switchFor('withOlder', plan.older)}
        </Section>
      )}
    </>
  );
}
