import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Empty, Grouped, List, Screen, Segments, Stack, Text, useT } from '../../ui';
import { FollowUpRow, useFollowUps } from '../followUps';
import { startTimer } from '../timer';

const PAGE = 100;

export function FollowUpsScreen() {
  const t = useT();
  const [view, setView] = useState('open');
  const [limit, setLimit] = useState(PAGE);
  const done = view === 'done';
  const followUps = useFollowUps({ done, limit });
  const views = ['open', 'done'].map((value) => ({ value, label: t(`followUps.views.${value}`) }));
  const header = (
    <Stack style={styles.header}>
      <Segments tabs label={t('followUps.title')} options={views} value={view} onChange={setView} />
      {followUps.length > 0 && (
        <Text variant="footnote" tone="secondary">
          {t(`followUps.hints.${view}`)}
        </Text>
      )}
    </Stack>
  );
  return (
    <Screen scroll={false}>
      <List
        data={followUps}
        onEndReached={() => setLimit(followUps.length + PAGE)}
        renderItem={({ item, index }) => (
          <Grouped first={index === 0} last={index === followUps.length - 1}>
            <FollowUpRow movable followUp={item} onStart={startTimer} />
          </Grouped>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Empty
            icon="checkmark-circle-outline"
            title={t(done ? 'followUps.noneDone' : 'followUps.none')}
            message={t('followUps.noneHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: 12 } });
