import { dayOf } from '#domain/dates.js';
import { SESSION_LIMITS } from '#domain/records/session.js';
import { IMPORTED_DEPTH } from '#domain/transfer/readRow.js';
import groupBy from 'lodash/groupBy.js';
import maxBy from 'lodash/maxBy.js';
import minBy from 'lodash/minBy.js';
import sumBy from 'lodash/sumBy.js';
import { records } from '../../stores/records';
import { Notice, Row, Section, useFormat, useT } from '../../ui';

const SAMPLE_SESSIONS = 3;
const NAMED_SUBJECTS = 20;
const NAMED_RUNS = 50;

/** Row numbers as runs, such as "2–40" and "57", so that a whole file skipped is one short line. */
function runsOf(numbers) {
  const runs = [];
  for (const number of numbers) {
    if (runs.at(-1)?.to === number - 1) runs.at(-1).to = number;
    else runs.push({ from: number, to: number });
  }
  return runs.map(({ from, to }) => (from === to ? from : `${from}–${to}`));
}

const listed = (items, most, t) =>
  [...items.slice(0, most), ...(items.length > most ? ['…'] : [])].join(t('transfer.separator'));

function Added({ plan: { newSessions, newSubjects }, hasDepth }) {
  const t = useT();
  const format = useFormat();
  const [first, last] = [minBy, maxBy].map((end) =>
    format.fullDay(dayOf(end(newSessions, 'data.startAt').data.startAt)),
  );
  const subjectName = (id) => (newSubjects.find((subject) => subject.id === id) ?? records.get(id))?.data.name;
  const names = newSubjects.map(({ data }) => data.name);

  return (
    <>
      <Section title={t('transfer.willAdd')} note={!hasDepth && t('transfer.noDepth', { depth: IMPORTED_DEPTH })}>
        <Row
          title={t('transfer.sessions', { count: newSessions.length })}
          detail={first === last ? first : t('transfer.dates', { first, last })}
          value={format.duration(sumBy(newSessions, 'data.durationSec'))}
        />
        {names.length > 0 && (
          <Row title={t('transfer.newSubjects', { count: names.length })} detail={listed(names, NAMED_SUBJECTS, t)} />
        )}
      </Section>
      <Section title={t('transfer.sample')}>
        {newSessions.slice(0, SAMPLE_SESSIONS).map(({ id, data }) => (
          <Row
            key={id}
            title={subjectName(data.subjectId)}
            detail={`${format.fullDay(dayOf(data.startAt))} ${format.time(data.startAt)}\n${data.content}`.trim()}
            lines={3}
            value={format.duration(data.durationSec)}
          />
        ))}
      </Section>
    </>
  );
}

function Skipped({ skipped }) {
  const t = useT();
  return (
    <Section title={t('transfer.willSkip', { count: skipped.length })}>
      {Object.entries(groupBy(skipped, 'reason')).map(([reason, rows]) => (
        <Row
          key={reason}
          title={t(`transfer.skipped.${reason}`, SESSION_LIMITS)}
          detail={t('transfer.rows', {
            count: rows.length,
            rows: listed(runsOf(rows.map(({ row }) => row)), NAMED_RUNS, t),
          })}
        />
      ))}
    </Section>
  );
}

/** What a plan adds, and why it skips each other row. */
export function ImportPreview({ plan, hasDepth }) {
  const t = useT();
  return (
    <>
      {plan.newSessions.length ? (
        <Added plan={plan} hasDepth={hasDepth} />
      ) : (
        <Notice message={t('transfer.nothingNew')} />
      )}
      {plan.overlapping > 0 && <Notice tone="warning" message={t('transfer.overlap', { count: plan.overlapping })} />}
      {plan.skipped.length > 0 && <Skipped skipped={plan.skipped} />}
    </>
  );
}
