import { exportRecords } from '#domain/export.js';
import { exportJournal } from '#domain/transfer/journalExport.js';
import { account } from '../../stores/account';
import { currentLanguage } from '../../stores/language';
import { records, useRecords } from '../../stores/records';
import { settings } from '../../stores/settings';
import { Screen, Section, useFormat, useT } from '../../ui';
import { useCompanionName } from '../companion';
import { PinGate } from '../privacy';
import { currentAccount } from './account';
import { ExportRow, ExportSessionsSection } from './ExportRow';

function exportEverything(pacer) {
  const user = { ...account.get().user, textScale: settings.get().textScale, locale: currentLanguage() };
  return exportRecords({ user, records: records.all(), now: Date.now() }, pacer);
}

function JournalRow() {
  const t = useT();
  const { length: count } = useRecords('mood');
  const words = {
    title: t('transfer.journal.title'),
    companion: useCompanionName(),
    day: useFormat().longDay,
    mood: (level) => t(`mood.levels.${level}`),
    feeling: (key) => t(`mood.feelings.${key}`),
  };
  return (
    <ExportRow
      title={t('transfer.journal.export')}
      detail={count ? t('transfer.types.mood', { count }) : t('transfer.journal.none')}
      disabled={!count}
      makeFile={(pacer) => exportJournal(currentAccount(), words, pacer)}
    />
  );
}

export function ExportScreen() {
  const t = useT();
  return (
    <PinGate>
      <Screen>
        <Section note={t('settings.export.note')}>
          <ExportRow
            title={t('settings.export.json')}
            detail={t('settings.export.jsonDetail')}
            makeFile={exportEverything}
          />
          <JournalRow />
        </Section>
        <ExportSessionsSection />
      </Screen>
    </PinGate>
  );
}
