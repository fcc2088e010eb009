import { dayOf } from '#domain/dates.js';
import { buildExport } from '#domain/export.js';
import { shareFile } from '../../device/files';
import { account } from '../../stores/account';
import { currentLanguage } from '../../stores/language';
import { records } from '../../stores/records';
import { settings } from '../../stores/settings';
import { Row, Screen, Section, trySaving, useT } from '../../ui';
import { PinGate } from '../privacy';
import { mayExport } from '../sync';
import { ExportSessionsSection } from '../transfer';

async function exportEverything() {
  if (!(await mayExport())) return;
  const now = Date.now();
  const user = { ...account.get().user, textScale: settings.get().textScale, locale: currentLanguage() };
  const text = JSON.stringify(buildExport({ user, records: records.all(), now }), null, 2);
  await shareFile({ name: `reading-timer-${dayOf(now)}.json`, mimeType: 'application/json', text });
}

export function ExportScreen() {
  const t = useT();
  return (
    <PinGate>
      <Screen>
        <Section note={t('settings.export.note')}>
          <Row
            icon="share-outline"
            tone="primary"
            title={t('settings.export.json')}
            detail={t('settings.export.jsonDetail')}
            onPress={() => trySaving(exportEverything)}
          />
        </Section>
        <ExportSessionsSection />
      </Screen>
    </PinGate>
  );
}
