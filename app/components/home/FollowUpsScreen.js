import { useState } from 'react';
import { Empty, Grouped, List, Screen, useT } from '../../ui';
import { FollowUpRow, useFollowUps } from '../followUps';
import { useStartTimer } from '../timer';

const PAGE = 100;

export function FollowUpsScreen() {
  const t = useT();
  const start = useStartTimer();
  const [limit, setLimit] = useState(PAGE);
  const followUps = useFollowUps({ limit });
  return (
    <Screen scroll={false}>
      <List
        data={followUps}
        onEndReached={() => setLimit(followUps.length + PAGE)}
        renderItem={({ item, index }) => (
          <Grouped first={index === 0} last={index === followUps.length - 1}>
            <FollowUpRow followUp={item} onStart={start} />
          </Grouped>
        )}
        ListEmptyComponent={
          <Empty icon="checkmark-circle-outline" title={t('followUps.none')} message={t('followUps.noneHint')} />
        }
      />
    </Screen>
  );
}
