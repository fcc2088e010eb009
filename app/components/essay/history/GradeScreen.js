import { dayOf } from '#domain/dates.js';
import { isInAnotherScript } from '#domain/essay/draft.js';
import { countWords } from '#domain/essay/grading.js';
import { useRecord } from '../../../stores/records';
import { Button, Empty, go, goBack, IconButton, Screen, Text, useFormat, useT } from '../../../ui';
import { removeGrade } from '../actions';
import { gradeLink, HISTORY } from '../links';
import { Grade, ReviseButton } from '../result/Grade';
import { useAttempts } from '../useAttempts';

const openInPlace = (id) => go(gradeLink(id), { replace: true });

export function DeleteButton({ grade, onDeleted }) {
  const t = useT();
  const remove = async () => (await removeGrade(grade)) && onDeleted?.();
  return <IconButton icon="trash-outline" label={t('essay.history.delete')} onPress={remove} />;
}

export function GradedOn({ grade }) {
  const t = useT();
  const format = useFormat();
  const attempts = useAttempts().attemptsAt(grade.id);
  const { createdAt, essay } = grade.data;
  const facts = [
    `${format.day(dayOf(createdAt))} ${format.time(createdAt)}`,
    attempts.length > 1 && t('essay.attempt', { number: attempts.indexOf(grade) + 1 }),
    !isInAnotherScript(essay) && t('essay.words', { count: countWords(essay) }),
  ];
  return (
    <Text variant="footnote" tone="secondary" style={{ marginBottom: -12 }}>
      {facts.filter(Boolean).join(' · ')}
    </Text>
  );
}

export function GradeScreen({ route }) {
  const t = useT();
  const grade = useRecord(route.params.id);
  if (grade?.type !== 'essayGrade') {
    return (
      <Screen>
        <Empty icon="document-text-outline" title={t('essay.history.gone')} message={t('essay.history.goneWhy')}>
          <Button kind="outlined" label={t('essay.history.all')} onPress={() => go(HISTORY)} />
        </Empty>
      </Screen>
    );
  }
  return (
    <Screen action={<DeleteButton grade={grade} onDeleted={goBack} />} footer={<ReviseButton grade={grade} />}>
      <GradedOn grade={grade} />
      <Grade grade={grade} onOpen={openInPlace} />
    </Screen>
  );
}
