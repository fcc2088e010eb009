import { dayOf } from '#domain/dates.js';
import { EXAM_STYLES } from '#domain/questions/topics.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';
import { Grouped, List, Row, Screen, SectionTitle, Stack, useFormat, useT } from '../../ui';
import { RequestForm } from './RequestForm';

function SetRow({ set }) {
  const t = useT();
  const format = useFormat();
  const { subject, style, difficulty, items, createdAt } = set.data;
  const styleName = EXAM_STYLES.includes(style) ? t(`questions.styles.${style}`) : style;
  const summary = t('questions.summary', { style: styleName, difficulty, count: items.length });
  return (
    <Row
      title={subject}
      detail={`${format.day(dayOf(createdAt ?? set.updatedAt))} · ${summary}`}
      to={`/tools/questions/${set.id}`}
    />
  );
}

export function QuestionsScreen({ navigation }) {
  const t = useT();
  const oldestFirst = useRecords('questionSet');
  const sets = useMemo(() => [...oldestFirst].reverse(), [oldestFirst]);
  return (
    <Screen scroll={false}>
      <List
        data={sets}
        ListHeaderComponent={
          <Stack gap={28} style={{ marginBottom: 6 }}>
            <RequestForm navigation={navigation} />
            {sets.length > 0 && <SectionTitle>{t('questions.saved')}</SectionTitle>}
          </Stack>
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
