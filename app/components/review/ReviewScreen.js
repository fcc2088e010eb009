import { useRef, useState } from 'react';
import { addDays, isDay } from '#domain/dates.js';
import { REVIEW_LIMIT } from '#domain/records/review.js';
import { reviewIsEmpty, reviewWords } from '#domain/reviews/day.js';
import { sessionsInRange, totalSeconds } from '#domain/sessions/range.js';
import { useRecords } from '../../stores/records';
import {
  Button,
  Columns,
  Field,
  go,
  IconButton,
  Inline,
  Labelled,
  Screen,
  Stack,
  Text,
  toast,
  trySaving,
  useFormat,
  useT,
  useToday,
} from '../../ui';
import { checkConcern, CrisisSheet, QuietOffer, useConcern } from '../help';
import { MoodPicker } from '../mood';
import { PinGate } from '../privacy';
import { KeptTexts, RejectedMark } from '../sync';
import { Organize } from './Organize';
import { useReviewForm } from './useReviewForm';

function DayHeading({ date, sessions, onDate }) {
  const t = useT();
  const format = useFormat();
  const today = useToday();
  const turn = (days) => () => onDate(addDays(date, days));
  return (
    <Stack gap={0}>
      <Inline spread gap={0}>
        <IconButton repeats icon="chevron-back" label={t('review.earlier')} onPress={turn(-1)} />
        <Text heading center variant="title">
          {format.day(date)}
        </Text>
        <IconButton
          repeats
          icon="chevron-forward"
          label={t('review.later')}
          disabled={date >= today}
          onPress={turn(1)}
        />
      </Inline>
      {sessions.length > 0 && (
        <Text center variant="callout" tone="secondary">
          {t('review.studied', { time: format.duration(totalSeconds(sessions)), count: sessions.length })}
        </Text>
      )}
    </Stack>
  );
}

function Review({ date, onDate }) {
  const t = useT();
  const form = useReviewForm(date);
  const sessions = sessionsInRange(useRecords('session'), { from: date, to: date });
  const [crisis, setCrisis] = useState(false);
  // The words as they were last saved or sent: nothing is offered while the student types.
  const [checked, setChecked] = useState('');
  const concern = useConcern(checked);
  const scroll = useRef(null);
  // On a phone the result is drawn below the fold.
  const showResult = () => setTimeout(() => scroll.current?.scrollToEnd());

  async function remove(message) {
    const undo = await trySaving(form.remove);
    if (undo) toast(message, { undo });
  }

  async function save() {
    if (reviewIsEmpty(form.values)) return remove(t('review.emptied'));
    const saved = await form.save();
    const words = reviewWords(form.values);
    setChecked(words);
    if ((await checkConcern(words)) === 'clear') setCrisis(true);
    else if (saved) toast(t('review.saved'));
  }

  const writing = (name) => (
    <Field
      label={t(`review.${name}`)}
      placeholder={t(`review.${name}Hint`)}
      lines={3}
      limit={REVIEW_LIMIT}
      {...form.field(name)}
    />
  );

  return (
    <Screen
      wide
      scrollRef={scroll}
      action={
        <>
          {form.record && (
            <IconButton icon="trash-outline" label={t('review.delete')} onPress={() => remove(t('review.deleted'))} />
          )}
          <IconButton icon="time-outline" label={t('review.past')} onPress={() => go('/review/past')} />
        </>
      }
      footer={
        <Button
          label={t('common.save')}
          disabled={[form.record?.data ?? {}, form.values].every(reviewIsEmpty)}
          onPress={save}
        />
      }
    >
      <DayHeading date={date} sessions={sessions} onDate={onDate} />
      <Columns
        left={
          <>
            <RejectedMark record={form.record} />
            <KeptTexts sourceId={form.id} />
            {writing('wentWell')}
            {writing('improve')}
            {concern && concern !== 'none' && <QuietOffer />}
            <Labelled label={t('review.mood')}>
              <MoodPicker label={t('review.mood')} {...form.field('mood')} />
            </Labelled>
          </>
        }
        right={
          <Organize
            form={form}
            sessions={sessions}
            onChecked={setChecked}
            onCrisis={() => setCrisis(true)}
            onResult={showResult}
          />
        }
      />
      {crisis && <CrisisSheet text={checked} onClose={() => setCrisis(false)} />}
    </Screen>
  );
}

/** `/review` is the day on which it was opened, also after midnight; `?date=` names another. */
export function ReviewScreen({ route, navigation }) {
  const [openedOn] = useState(useToday());
  const date = isDay(route.params?.date) ? route.params.date : openedOn;
  return (
    <PinGate>
      <Review key={date} date={date} onDate={(day) => navigation.setParams({ date: day })} />
    </PinGate>
  );
}
