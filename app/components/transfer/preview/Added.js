import { dayOf } from '#domain/dates.js';
import { IMPORTED_DEPTH } from '#domain/transfer/sessions/readRow.js';
import { memo } from 'react';
import { records } from '../../../stores/records';
import { Notice, Row, Section, useFormat, useT } from '../../../ui';
import { countLines, KINDS, listed } from '../words';

const SAMPLES = 3;
const NAMED = 20;

/** How each type of record is shown, as a Row's props. */
const SAMPLE_ROWS = {
  session: ({ subjectId, startAt, content, durationSec }, { format, nameOf }) => ({
    title: nameOf(subjectId),
    detail: `${format.fullDay(dayOf(startAt))} ${format.time(startAt)}\n${content}`.trim(),
    value: format.duration(durationSec),
  }),
  mood: ({ date, clock, text, mood }, { format, t }) => ({
    title: `${format.fullDay(date)} ${clock ?? ''}`,
    detail: text.replace(/\n+/g, '\n'),
    value: mood && t(`mood.levels.${mood}`),
  }),
  book: ({ title, author, state }, { t }) => ({ title, detail: author, value: t(`books.states.${state}`) }),
  card: ({ term, meaning }) => ({ title: term, detail: meaning }),
};

function Totals({ file, plan, ofType }) {
  const t = useT();
  const format = useFormat();
  const { type } = KINDS[file.kind];
  const [first, last] = [plan.first, plan.last].map((time) => time && format.fullDay(dayOf(time)));
  const notes = [
    plan.untimed > 0 && t('transfer.untimed', { count: plan.untimed }),
    type === 'session' && !('depth' in plan.columns.taken) && t('transfer.noDepth', { depth: IMPORTED_DEPTH }),
    plan.replaces > 0 && t('transfer.replaces', { count: plan.replaces }),
  ];
  const namesOf = (other) =>
    ofType(other)
      .map(({ data }) => data.name ?? data.title)
      .filter(Boolean);
  const alongside = type ? ['subject', 'deck', 'book'].filter((other) => other !== type && plan.counts[other]) : [];

  return (
    <Section title={t('transfer.willAdd')} note={notes.filter(Boolean).join('\n')}>
      {type ? (
        <Row
          title={t(`transfer.types.${type}`, { count: plan.counts[type] })}
          detail={first === last ? first : t('transfer.dates', { first, last })}
          value={plan.seconds && format.duration(plan.seconds)}
        />
      ) : (
        countLines(plan.counts, t).map((line) => <Row key={line} title={line} />)
      )}
      {alongside.map((other) => (
        <Row
          key={other}
          title={t(`transfer.new.${other}`, { count: plan.counts[other] })}
          detail={listed(namesOf(other), NAMED, t)}
        />
      ))}
    </Section>
  );
}

/** What a plan adds. It reads every change, so it is not drawn again for progress alone. */
export const Added = memo(function Added({ file, plan }) {
  const t = useT();
  const format = useFormat();
  if (!plan.changes.length) return <Notice message={t('transfer.nothingNew')} />;
  const { type } = KINDS[file.kind];
  const ofType = (wanted) => plan.changes.filter((change) => change.type === wanted);
  const nameOf = (id) => (records.get(id) ?? plan.changes.find((change) => change.id === id))?.data.name;

  return (
    <>
      <Totals file={file} plan={plan} ofType={ofType} />
      {plan.overlapping > 0 && <Notice tone="warning" message={t('transfer.overlap', { count: plan.overlapping })} />}
      {plan.namesakes?.length > 0 && (
        <Notice message={t('transfer.namesakes', { terms: listed(plan.namesakes, NAMED, t) })} />
      )}
      {type && (
        <Section title={t('transfer.sample')}>
          {ofType(type)
            .slice(0, SAMPLES)
            .map(({ id, data }) => (
              <Row key={id} lines={3} titleLines={3} {...SAMPLE_ROWS[type](data, { t, format, nameOf })} />
            ))}
        </Section>
      )}
    </>
  );
});
