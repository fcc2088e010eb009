import { SESSION_LIMITS } from '#domain/records/session.js';
import { shorten } from '#domain/transfer/plan.js';
import countBy from 'lodash/countBy.js';
import groupBy from 'lodash/groupBy.js';
import { memo } from 'react';
import { Row, Section, useT } from '../../../ui';
import { countLines, listed } from '../words';

const NAMED = { runs: 50, names: 30, characters: 40 };

/** Row numbers as runs, such as "2–40" and "57", so that a whole file skipped is one short line. */
function runsOf(skips) {
  const runs = [];
  for (const { row } of skips) {
    if (runs.at(-1)?.to === row - 1) runs.at(-1).to = row;
    else runs.push({ from: row, to: row });
  }
  return runs.map(({ from, to }) => (from === to ? from : `${from}–${to}`));
}

function detailOf(skips, t) {
  if (!skips[0].row) return countLines(countBy(skips, 'type'), t).join(t('transfer.separator'));
  const rows = t('transfer.rows', { count: skips.length, rows: listed(runsOf(skips), NAMED.runs, t) });
  const names = skips.slice(0, NAMED.names + 1).flatMap(({ name }) => (name ? [shorten(name, NAMED.characters)] : []));
  return `${listed(names, NAMED.names, t)}\n${rows}`.trim();
}

/** Each reason for which rows add nothing, with their numbers, and their terms or titles. */
export const Skipped = memo(function Skipped({ skipped }) {
  const t = useT();
  return (
    <Section title={t('transfer.willSkip', { count: skipped.length })}>
      {Object.entries(groupBy(skipped, 'reason')).map(([reason, skips]) => (
        <Row key={reason} title={t(`transfer.skipped.${reason}`, SESSION_LIMITS)} detail={detailOf(skips, t)} />
      ))}
    </Section>
  );
});
