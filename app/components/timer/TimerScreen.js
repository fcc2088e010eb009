import { useDeviceValue } from '../../stores/deviceValues';
import { storedTimer } from '../../stores/timer';
import { Button, Empty, go, Screen, useT } from '../../ui';
import { RunningTimer } from './RunningTimer';
import { TimerSetUp } from './TimerSetUp';

export function TimerScreen() {
  const t = useT();
  const timer = useDeviceValue(storedTimer);
  if (timer.status === 'idle') return <TimerSetUp />;
  if (timer.status !== 'stopped') return <RunningTimer timer={timer} />;
  return (
    <Screen>
      <Empty icon="create-outline" title={t('timer.phases.stopped')}>
        <Button label={t('timer.recordIt')} onPress={() => go('/record', { replace: true })} />
      </Empty>
    </Screen>
  );
}
