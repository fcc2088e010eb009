import { records, useRecord } from '../../stores/records';
import {
  Button,
  Card,
  Empty,
  go,
  goBack,
  Icon,
  IconButton,
  Inline,
  Screen,
  Stack,
  Text,
  toast,
  trySaving,
  useT,
} from '../../ui';
import { AiFootnote } from '../ai';
import { useJournalLocked } from '../privacy';
import { DayChart } from './DayChart';
import { useWeekName } from './useWeekName';

const ICONS = {
  time: 'time-outline',
  books: 'book-outline',
  plans: 'flag-outline',
  strongest: 'star-outline',
  improve: 'leaf-outline',
  mood: 'happy-outline',
  next: 'footsteps-outline',
};

function Part({ name, text, children }) {
  const t = useT();
  if (!Object.hasOwn(ICONS, name)) return <Text selectable>{text}</Text>;
  return (
    <Card tinted={name === 'next'}>
      <Stack gap={6}>
        <Inline>
          <Icon name={ICONS[name]} size={18} />
          <Text heading variant="headline">
            {t(`weeklyReport.parts.${name}`)}
          </Text>
        </Inline>
        <Text selectable>{text}</Text>
      </Stack>
      {children}
    </Card>
  );
}

export function ReportScreen({ route }) {
  const t = useT();
  const weekName = useWeekName();
  const locked = useJournalLocked();
  const report = useRecord(route.params.id);

  if (report?.type !== 'weeklyReport') {
    return (
      <Screen>
        <Empty icon="calendar-outline" title={t('weeklyReport.gone')}>
          <Button
            kind="outlined"
            label={t('weeklyReport.seeAll')}
            onPress={() => go('/tools/weekly-report', { replace: true })}
          />
        </Empty>
      </Screen>
    );
  }

  async function remove() {
    const undo = await trySaving(() => records.remove(report.id));
    if (!undo) return;
    goBack();
    toast(t('weeklyReport.deleted'), { undo });
  }

  const { weekStart, body, sections = [{ key: 'overview', text: body }], dayMinutes, engine } = report.data;
  // The mood is made from the journal, so the PIN covers it.
  const shown = sections.filter(({ key }) => !(locked && key === 'mood'));
  return (
    <Screen action={<IconButton icon="trash-outline" label={t('weeklyReport.delete')} onPress={remove} />}>
      <Text heading variant="title">
        {weekName(weekStart)}
      </Text>
      <Stack>
        {shown.map(({ key, text }) => (
          <Part key={key} name={key} text={text}>
            {key === 'time' && dayMinutes && <DayChart weekStart={weekStart} dayMinutes={dayMinutes} />}
          </Part>
        ))}
      </Stack>
      <AiFootnote engine={engine} />
    </Screen>
  );
}
