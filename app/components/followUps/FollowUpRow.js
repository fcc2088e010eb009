import { dayOf } from '#domain/dates.js';
import { tickChange } from '#domain/followUps.js';
import { memo } from 'react';
import { haptics } from '../../device/haptics';
import { records } from '../../stores/records';
import { Icon, IconButton, Row, toast, trySaving, useFormat, useT } from '../../ui';
import { useSubjectName, useSubjects } from '../subjects';

// The list is worked out anew at each save, and most of it stays as it was.
const sameRow = ({ followUp: a }, { followUp: b }) => a.key === b.key && a.session === b.session && a.step === b.step;

/** A tap ticks it off. With `onStart` it also has a button that starts its session's subject and mode. */
export const FollowUpRow = memo(function FollowUpRow({ followUp, onStart }) {
  const t = useT();
  const format = useFormat();
  const subjects = useSubjects();
  const nameOf = useSubjectName();
  const { text, at, session } = followUp;
  const { subjectId, mode } = session?.data ?? {};
  const origin = session ? nameOf(subjects.of(subjectId)) : t('followUps.fromJournal');

  async function tick() {
    const mark = (done) => records.save(tickChange(followUp, done, Date.now()));
    await mark(true);
    haptics.success();
    toast(t('followUps.ticked'), { undo: () => mark(false) });
  }

  return (
    <Row
      role="checkbox"
      checked={false}
      title={text}
      detail={`${origin} · ${format.day(dayOf(at))}`}
      left={<Icon name="ellipse-outline" size={24} tone="secondary" />}
      onPress={() => trySaving(tick)}
      aside={
        onStart && (
          <IconButton
            icon="play-circle"
            size={30}
            label={t('followUps.start', { text })}
            onPress={() => onStart({ subjectId, mode })}
          />
        )
      }
    />
  );
}, sameRow);
