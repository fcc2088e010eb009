import { clockOf, dayOf } from '#domain/dates.js';
import { MODES, SESSION_LIMITS } from '#domain/records/session.js';
import { recentTitles } from '#domain/sessions/recent.js';
import { nameKey } from '#domain/text.js';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { records } from '../../stores/records';
import {
  Chip,
  DateField,
  Field,
  Inline,
  Labelled,
  Row,
  Section,
  Segments,
  Stack,
  TimeField,
  useFormat,
  useLayout,
  useT,
  useToday,
} from '../../ui';
import { SubjectPicker, useSubjects } from '../subjects';
import { DurationField } from './DurationField';

const DEPTHS = [1, 2, 3, 4, 5];

function Pair({ children }) {
  const { cramped } = useLayout();
  return cramped ? (
    <Stack gap={20}>{children(null)}</Stack>
  ) : (
    <Inline gap={12} style={styles.pair}>
      {children(styles.half)}
    </Inline>
  );
}

function DepthPicker({ value, onChange }) {
  const t = useT();
  const words = (depth) => t(`sessions.depths.${depth}`);
  const options = DEPTHS.map((depth) => ({ value: depth, label: String(depth), name: `${depth}, ${words(depth)}` }));
  return (
    <Labelled label={`${t('sessions.depth')} · ${words(value)}`} hint={t('sessions.depthHint')}>
      <Segments label={t('sessions.depth')} options={options} value={value} onChange={onChange} />
    </Labelled>
  );
}

function WhenFields({ form }) {
  const t = useT();
  const today = useToday();
  const start = { day: dayOf(form.data.startAt), clock: clockOf(form.data.startAt) };
  const part = (name) => ({ value: start[name], onChange: (value) => form.set({ ...start, [name]: value }) });
  const modes = MODES.map((mode) => ({ value: mode, label: t(`timer.modes.${mode}`) }));
  return (
    <>
      <Labelled error={form.errors.clock}>
        <Pair>
          {(style) => (
            <>
              <DateField label={t('sessions.date')} max={today} style={style} {...part('day')} />
              <TimeField label={t('sessions.startTime')} style={style} {...part('clock')} />
            </>
          )}
        </Pair>
      </Labelled>
      <Labelled label={t('timer.mode')}>
        <Segments label={t('timer.mode')} options={modes} {...form.field('mode')} />
      </Labelled>
    </>
  );
}

/** The fields of `useSessionForm`. For a `timed` session the start and mode are known, so they wait behind one row. */
export function SessionFields({ form, timed }) {
  const t = useT();
  const format = useFormat();
  const subjects = useSubjects();
  const [showsWhen, setShowsWhen] = useState(false);
  const { subjectId, content } = form.values;
  const { startAt } = form.data;
  const titles = useMemo(
    () => (subjectId ? recentTitles(records.list('session'), subjects.of(subjectId), 4) : []),
    [subjectId, subjects],
  );
  const lastPage = titles.find((title) => nameKey(title.content) === nameKey(content))?.page;
  const offered = titles.filter((title) => title.content && title.content !== content);

  return (
    <>
      <SubjectPicker {...form.field('subjectId')} />
      {!timed && <WhenFields form={form} />}
      <Pair>
        {(style) => (
          <>
            <DurationField
              label={t('sessions.duration')}
              style={style}
              onSubmit={form.submit}
              {...form.field('duration')}
            />
            <Field
              label={t('sessions.upToPage')}
              placeholder={t('sessions.optional')}
              hint={timed && lastPage && t('sessions.lastPage', { page: lastPage })}
              inputMode="numeric"
              style={style}
              onSubmit={form.submit}
              {...form.field('page')}
            />
          </>
        )}
      </Pair>
      <DepthPicker {...form.field('depth')} />
      <Stack gap={8}>
        <Field
          label={t('sessions.content')}
          placeholder={t('sessions.contentHint')}
          lines={1}
          limit={SESSION_LIMITS.content}
          {...form.field('content')}
        />
        {offered.length > 0 && (
          <Inline wrap role="group" aria-label={t('sessions.recentContent')}>
            {offered.map((title) => (
              <Chip
                key={title.content}
                lines={1}
                icon="time-outline"
                label={title.content}
                onPress={() => form.set({ content: title.content })}
              />
            ))}
          </Inline>
        )}
      </Stack>
      <Field
        label={t('sessions.notes')}
        placeholder={t('sessions.notesHint')}
        lines={2}
        limit={SESSION_LIMITS.notes}
        {...form.field('notes')}
      />
      {timed &&
        (showsWhen || form.errors.clock ? (
          <WhenFields form={form} />
        ) : (
          <Section>
            <Row
              chevron
              title={t('sessions.started')}
              value={`${format.day(dayOf(startAt))} ${format.time(startAt)}`}
              onPress={() => setShowsWhen(true)}
            />
          </Section>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  half: { flex: 1 },
});
