import { dayOf } from '#domain/dates.js';
import { EXAM_STYLES } from '#domain/questions/topics.js';
import { useRecords } from '../../stores/records';
import { Button, Empty, go, Grouped, List, Row, Screen, useFormat, useT } from '../../ui';

function SetRow({ set }) {
  const t = useT();
  const format = useFormat();
  const { subject, style, difficulty, items, createdAt } = set.data;
  const styleName = EXAM_STYLES.includes(style) ? t(`questions.styles.${style}`) : style;
  const summary = t('questions.summary', { style: styleName, difficulty, count: items.length });
  return (
    <Row
      title={subject}
      detail={`${summary}\n${format.day(dayOf(createdAt ?? set.updatedAt))}`}
      to={`/tools/questions/${set.id}`}
    />
  );
}

export function SavedSetsScreen() {
  const t = useT();
  const sets = [...useRecords('questionSet')].reverse();
  return (
    <Screen scroll={false}>
      <List
        data={sets}
        ListEmptyComponent={
          <Empty icon="bookmarks-outline" title={t('questions.noneSaved')} message={t('questions.noneSavedHint')}>
            <Button kind="outlined" label={t('questions.title')} onPress={() => go('/tools/questions')} />
          </Empty>
        }
        renderItem={({ item, index }) => (
          <Grouped first={index === 0} last={index === sets.length - 1}>
            <SetRow set={item} />
          </Grouped>
        )}
      />
    </Screen>
  );
}
