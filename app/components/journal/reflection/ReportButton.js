import { toInstant } from '#domain/dates.js';
import { derivedId } from '#domain/ids.js';
import { REPORT_REASONS } from '#domain/records/reflection.js';
import { records, useRecord } from '../../../stores/records';
import { ask, IconButton, toast, trySaving, useT } from '../../../ui';

export function ReportButton({ reflection }) {
  const t = useT();
  const id = derivedId('report', reflection.id);
  const reported = Boolean(useRecord(id));

  async function report() {
    const reason = await ask({
      title: t('journal.report.title'),
      message: t('journal.report.message'),
      choices: [
        ...REPORT_REASONS.map((value) => ({ value, label: t(`journal.report.reasons.${value}`), kind: 'outlined' })),
        { value: null, label: t('common.cancel'), kind: 'plain' },
      ],
    });
    if (!reason) return;
    const data = { createdAt: toInstant(Date.now()), sourceId: reflection.id, reason };
    if (await trySaving(() => records.save({ type: 'resultReport', id, data }))) toast(t('journal.report.thanks'));
  }

  return (
    <IconButton
      icon={reported ? 'flag' : 'flag-outline'}
      size={20}
      tone="secondary"
      label={t(reported ? 'journal.report.done' : 'journal.report.action')}
      onPress={report}
    />
  );
}
