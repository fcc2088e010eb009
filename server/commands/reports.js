import orderBy from 'lodash/orderBy.js';
import { REPORT_REASONS } from '#domain/records/reflection.js';
import { openExistingDatabase } from '../db/existing.js';

export const usage = 'reports';
export const summary = 'List the reflections that students reported: date, reason and engine';

const ENGINES = ['built-in', 'model', 'stand-in'];

/** A device can push any text in these fields, so only words of our own reach the terminal. */
const known = (words, word) => (words.includes(word) ? word : 'unknown');

async function readReports(db) {
  const rows = await db
    .selectFrom('records as report')
    .leftJoin('records as source', (join) =>
      join.onRef('source.user_id', '=', 'report.user_id').onRef('source.id', '=', 'report.source_id'),
    )
    .select(['report.data as report', 'source.data as source'])
    .where('report.type', '=', 'resultReport')
    .where('report.deleted', '=', 0)
    .execute();
  return rows.map(({ report, source }) => {
    const { createdAt, reason } = JSON.parse(report);
    return { createdAt, reason: known(REPORT_REASONS, reason), engine: known(ENGINES, JSON.parse(source)?.engine) };
  });
}

export async function run({ args, config }) {
  if (args.length) throw new Error(`Usage: reading-timer ${usage}`);
  const db = await openExistingDatabase(config);
  const reports = await readReports(db).finally(() => db.destroy());
  for (const { createdAt, reason, engine } of orderBy(reports, 'createdAt', 'desc'))
    console.log(`${createdAt.slice(0, 10)}  ${reason.padEnd(9)}  ${engine}`);
  if (!reports.length) console.log('No reflection has been reported.');
}
