import { SESSION_LIMITS } from '#domain/records/session.js';
import { nextRound, pause, resume } from '#domain/timer/timer.js';
import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { openAlertSettings } from '../../device/alerts';
import { onSpaceBar } from '../../device/page';
import { useDraft } from '../../stores/drafts';
import { useTimer } from '../../stores/timer';
import {
  Button,
  ButtonRow,
  Card,
  Columns,
  Field,
  GUTTER,
  IconButton,
  Notice,
  Palette,
  PALETTES,
  Screen,
  trySaving,
  useColors,
  useLayout,
  useT,
} from '../../ui';
import { useShelf } from '../books';
import { NIGHT } from '../companion';
import { useSubjects } from '../subjects';
import { act, bookIdOf, RECORD_DRAFT, stopTimer } from './actions';
import { Adjustments } from './Adjustments';
import { FullScreen } from './FullScreen';
import { phaseOf } from './Digits';
import { Stage } from './Stage';
import { SubjectMemory } from './SubjectMemory';

const SKIP = { label: 'timer.skipBreak', icon: 'play-skip-forward', action: nextRound };
const MAIN_BUTTONS = {
  running: { label: 'timer.pause', icon: 'pause', action: pause },
  paused: { label: 'timer.resume', icon: 'play', action: resume },
  break: SKIP,
  longBreak: SKIP,
  breakOver: { label: 'timer.nextRound', icon: 'play', action: nextRound },
};

/** What is jotted here is waiting in Quick Record. */
function Jottings() {
  const t = useT();
  const [values, setValues] = useDraft(RECORD_DRAFT, {});
  return ['thoughts', 'notes'].map((name) => (
    <Field
      key={name}
      label={t(`timer.jottings.${name}`)}
      placeholder={t(`sessions.${name}Hint`)}
      lines={2}
      limit={SESSION_LIMITS[name]}
      value={values[name]}
      onChange={(text) => setValues({ ...values, [name]: text })}
    />
  ));
}

/** The stage on a card that fills a tablet: beside the notes when it lies flat, and above them when it stands. */
function StageCard({ beside, ...stage }) {
  const colors = useColors();
  const { rail } = useLayout();
  const { width, height } = useWindowDimensions();
  const night = stage.mode === 'campfire';
  const page = Math.min(1120, width - (rail ? 120 : 0));
  const room = {
    width: (beside ? page / 2 : page) - 4 * GUTTER,
    height: beside ? height - 280 : height * (night ? 0.52 : rail ? 0.48 : 0.38),
  };
  return (
    <Palette value={night ? PALETTES.dark : colors}>
      <Card style={[styles.card, rail && { minHeight: room.height + 2 * GUTTER }, night && { backgroundColor: NIGHT }]}>
        <Stage room={room} {...stage} />
      </Card>
    </Palette>
  );
}

export function RunningTimer({ timer }) {
  const t = useT();
  const { mode, subjectId, alertNotice } = timer;
  const phase = useTimer(phaseOf);
  const inFront = useIsFocused();
  const [fullScreen, setFullScreen] = useState(false);
  const { width, height } = useWindowDimensions();
  const beside = useLayout().wide && width > height;
  const subject = useSubjects().of(subjectId);
  const book = useShelf().get(bookIdOf(timer));
  const { label, icon, action } = MAIN_BUTTONS[phase] ?? MAIN_BUTTONS.running;
  useFocusEffect(useCallback(() => onSpaceBar(() => act(action)), [action]));

  function stop() {
    setFullScreen(false);
    return stopTimer();
  }

  const controls = (
    <ButtonRow inline>
      <Button large kind="outlined" icon="stop" label={t('timer.stop')} onPress={stop} />
      <Button large icon={icon} label={t(label)} onPress={() => act(action)} />
    </ButtonRow>
  );
  const stage = (
    <>
      <StageCard mode={mode} phase={phase} beside={beside} still={!inFront || fullScreen} />
      <Adjustments timer={timer} book={book} />
    </>
  );
  const notes = (
    <>
      {alertNotice && (
        <Notice icon="notifications-off-outline" message={t(`timer.alertNotices.${alertNotice}`)}>
          {openAlertSettings && (
            <Button
              kind="outlined"
              label={t('timer.openSettings')}
              onPress={() => trySaving(() => openAlertSettings(alertNotice))}
            />
          )}
        </Notice>
      )}
      {subjectId ? <SubjectMemory subjectId={subjectId} bookId={book?.id} /> : null}
      <Jottings />
    </>
  );

  return (
    <>
      <Screen
        wide
        title={t(`timer.modes.${mode}`)}
        action={<IconButton icon="expand-outline" label={t('timer.fullScreen')} onPress={() => setFullScreen(true)} />}
        footer={!fullScreen && controls}
      >
        {beside ? <Columns left={stage} right={notes} /> : stage}
        {!beside && notes}
      </Screen>
      {fullScreen && inFront && (
        <FullScreen
          mode={mode}
          phase={phase}
          caption={book?.title ?? subject.name}
          onClose={() => setFullScreen(false)}
        >
          {controls}
        </FullScreen>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', justifyContent: 'center', paddingBottom: 22 } });
