import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecord, useRecords } from '../../../stores/records';
import { go, GUTTER, Page, Screen, Segments, useLayout, useT } from '../../../ui';
import { gradeLink } from '../links';
import { Panes } from '../Panes';
import { Grade, ReviseButton } from '../result/Grade';
import { GradeList } from './GradeList';
import { DeleteButton, GradedOn } from './GradeScreen';
import { Progress } from './Progress';
import { StarredList } from './StarredList';

const VIEWS = { essays: GradeList, progress: Progress, starred: StarredList };

export function HistoryScreen() {
  const t = useT();
  const { wide } = useLayout();
  const [view, setView] = useState('essays');
  const [pickedId, setPickedId] = useState(null);
  const newest = useRecords('essayGrade').at(-1);
  const picked = useRecord(pickedId) ?? newest;
  const beside = wide ? picked : undefined;
  const Shown = VIEWS[view];

  const views = (
    <>
      <View style={styles.tabs}>
        <Segments
          tabs
          label={t('essay.history.title')}
          value={view}
          onChange={setView}
          options={Object.keys(VIEWS).map((value) => ({ value, label: t(`essay.history.views.${value}`) }))}
        />
      </View>
      <Shown activeId={beside?.id} onOpen={wide ? setPickedId : (id) => go(gradeLink(id))} />
    </>
  );
  if (!beside) return <Screen scroll={false}>{views}</Screen>;

  const detail = (
    <Page key={beside.id} footer={<ReviseButton grade={beside} />}>
      <GradedOn grade={beside} />
      <Grade grade={beside} onOpen={setPickedId} />
    </Page>
  );
  return (
    <Screen scroll={false} action={<DeleteButton grade={beside} />}>
      <Panes left={views} right={detail} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: GUTTER, paddingTop: GUTTER },
});
