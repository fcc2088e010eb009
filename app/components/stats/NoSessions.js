import { Button, Empty, go, useT } from '../../ui';

export function NoSessions({ icon = 'stats-chart-outline' }) {
  const t = useT();
  return (
    <Empty icon={icon} title={t('stats.empty')} message={t('stats.emptyHint')}>
      <Button kind="outlined" label={t('stats.openTimer')} onPress={() => go('/timer')} />
    </Empty>
  );
}
