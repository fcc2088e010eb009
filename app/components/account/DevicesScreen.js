import { TOKEN_IDLE_DAYS } from '#domain/accounts.js';
import { dayOf } from '#domain/dates.js';
import sortBy from 'lodash/sortBy.js';
import { listDevices, signOutDevice } from '../../api/profile';
import { confirm, IconButton, Row, Screen, Section, toast, useFormat, useT } from '../../ui';
import { describeProblem, FetchState, useFetched } from './problems';

function DeviceRow({ device, onSignedOut }) {
  const t = useT();
  const format = useFormat();
  const name = device.name ?? t('account.devices.unnamed');
  const since = t('account.devices.since', {
    when: `${format.fullDay(dayOf(device.createdAt))} ${format.time(device.createdAt)}`,
  });
  if (device.current) return <Row title={name} detail={`${t('account.devices.current')}\n${since}`} />;

  async function end() {
    const sure = await confirm({
      title: t('account.devices.endTitle', { name }),
      message: t('account.devices.endMessage'),
      action: t('account.signOut.action'),
      destructive: true,
    });
    if (sure) await signOutDevice(device.id).then(onSignedOut, (error) => toast(describeProblem(error)));
  }

  return (
    <Row
      title={name}
      detail={`${t('account.devices.used', { when: format.day(dayOf(device.usedAt)) })}\n${since}`}
      aside={
        <IconButton icon="log-out-outline" tone="error" label={t('account.devices.end', { name })} onPress={end} />
      }
    />
  );
}

export function DevicesScreen() {
  const t = useT();
  const query = useFetched('devices', listDevices);
  return (
    <Screen>
      <FetchState query={query} />
      {query.data && (
        <Section note={t('account.devices.note', { days: TOKEN_IDLE_DAYS })}>
          {sortBy(query.data, ({ current }) => !current).map((device) => (
            <DeviceRow key={device.id} device={device} onSignedOut={() => query.refetch()} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
