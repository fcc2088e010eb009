import { MOODS } from '#domain/journal/entries.js';
import { BOOK_STATES } from '#domain/records/book.js';
import { SESSION_LIMITS, subject } from '#domain/records/session.js';
import { useState } from 'react';
import { Button, ButtonRow, Field, PickList, Row, Section, Sheet, useForm, useFormat, useT } from '../../../ui';
import { ChoiceRow } from './ChoiceRow';

// A file can hold thousands of different words where a few are expected.
const MOST_ROWS = 60;

function Question({ question: { name, example, options }, choices, choose }) {
  const t = useT();
  const format = useFormat();
  const describe = ({ value, day }) => {
    const words = t(`transfer.questions.${name}.${value}`, { example });
    return day ? { value, label: format.fullDay(day), detail: words } : { value, label: words };
  };
  return (
    <PickList
      title={t(`transfer.questions.${name}.title`, { example })}
      note={t('transfer.questions.note')}
      value={choices[name]}
      onChange={(value) => choose({ [name]: value })}
      options={options.map(describe)}
    />
  );
}

/** The other app's moods or shelves, each beside what it becomes here. */
function Matches({ file: { kind }, plan, choices, choose }) {
  const t = useT();
  const levels = [...MOODS].reverse().map((value) => ({ value, label: t(`mood.levels.${value}`) }));
  const [options, type] =
    kind === 'daylio'
      ? [[...levels, { value: null, label: t('transfer.matches.noMood') }], 'mood']
      : [BOOK_STATES.map((value) => ({ value, label: t(`books.states.${value}`) })), 'book'];
  const open = plan.matches.filter(({ value }) => value === undefined);
  const shown = plan.matches.length > MOST_ROWS && open.length ? open : plan.matches;
  return (
    <Section title={t(`transfer.matches.${kind}`)} note={t(`transfer.matches.${kind}Note`)}>
      {shown.slice(0, MOST_ROWS).map(({ key, name, count, value }) => (
        <ChoiceRow
          key={key}
          title={name}
          detail={t(`transfer.types.${type}`, { count })}
          options={options}
          value={value}
          onChange={(next) => choose({ matches: new Map(choices.matches).set(key, next) })}
        />
      ))}
    </Section>
  );
}

function ShortNameSheet({ long, short, onChange, onClose }) {
  const t = useT();
  const form = useForm({
    initialValues: { name: short },
    schema: subject.schema,
    toData: ({ name }) => ({ name: name.trim() }),
    onSubmit: ({ name }) => (onClose(), onChange(name)),
  });
  return (
    <Sheet title={long} onClose={onClose}>
      <Field
        label={t('transfer.shorten.name')}
        limit={SESSION_LIMITS.name}
        onSubmit={form.submit}
        {...form.field('name')}
      />
      <ButtonRow>
        <Button kind="outlined" label={t('common.cancel')} onPress={onClose} />
        <Button label={t('common.done')} onPress={form.submit} />
      </ButtonRow>
    </Sheet>
  );
}

function ShortNames({ plan: { shortened }, choices, choose }) {
  const t = useT();
  const [long, setLong] = useState(null);
  return (
    <>
      <Section title={t('transfer.shorten.title')} note={t('transfer.shorten.note', SESSION_LIMITS)}>
        {[...shortened].slice(0, MOST_ROWS).map(([name, short]) => (
          <Row key={name} chevron title={short} detail={name} lines={3} onPress={() => setLong(name)} />
        ))}
      </Section>
      {long && (
        <ShortNameSheet
          long={long}
          short={shortened.get(long)}
          onChange={(name) => choose({ shortNames: new Map(choices.shortNames).set(long, name) })}
          onClose={() => setLong(null)}
        />
      )}
    </>
  );
}

/** What the file cannot say by itself. */
export function Questions(props) {
  const { questions, matches, shortened } = props.plan;
  return (
    <>
      {questions.map((question) => (
        <Question key={question.name} question={question} {...props} />
      ))}
      {matches?.length > 0 && <Matches {...props} />}
      {shortened?.size > 0 && <ShortNames {...props} />}
    </>
  );
}
