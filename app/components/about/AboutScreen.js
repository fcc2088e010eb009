import { Platform } from 'react-native';
import app from '../../../app.json';
import { shareFile } from '../../device/files';
import { clearErrorLog, useErrorLog } from '../../stores/errorLog';
import { Row, Screen, Section, trySaving, useT } from '../../ui';

const { name, version } = app.expo;

function reportOf(errors) {
  const entries = errors.map(({ at, times, trace }) =>
    [[at, `×${times}`, trace.during, trace.name, trace.code].filter(Boolean).join(' '), ...trace.frames].join('\n  '),
  );
  return `${[`${name} ${version} on ${Platform.OS} ${Platform.Version}`, ...entries].join('\n\n')}\n`;
}

export function AboutScreen() {
  const t = useT();
  const errors = useErrorLog();
  const share = () => shareFile({ name: 'reading-timer-errors.txt', mimeType: 'text/plain', text: reportOf(errors) });
  return (
    <Screen>
      <Section>
        <Row title={t('about.version')} value={version} />
      </Section>
      <Section title={t('about.errors')} note={t('about.errorsNote')}>
        <Row title={t('about.count', { count: errors.length })} />
        {errors.length > 0 && (
          <Row icon="share-outline" tone="primary" title={t('about.share')} onPress={() => trySaving(share)} />
        )}
        {errors.length > 0 && (
          <Row icon="trash-outline" tone="error" title={t('about.clear')} onPress={() => trySaving(clearErrorLog)} />
        )}
      </Section>
    </Screen>
  );
}
