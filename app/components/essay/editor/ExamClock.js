import { CLOCK_MINUTES, readClock } from '#domain/essay/clock.js';
import { bankPromptOf } from '#domain/essay/prompts.js';
import { digitsOf } from '#domain/timer/timer.js';
import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '../../../device/haptics';
import { Button, Chip, Icon, Inline, Segments, Sheet, Stack, Text, toast, useFormat, useT } from '../../../ui';
import { editDraft } from '../draft';

const USUAL_MINUTES = 20;

function ClockSheet({ prompt, onClose }) {
  const t = useT();
  const format = useFormat();
  const [minutes, setMinutes] = useState(bankPromptOf(prompt)?.minutes ?? USUAL_MINUTES);

  function start() {
    editDraft({ clock: { minutes, startedAt: Date.now() } });
    onClose();
  }

  return (
    <Sheet title={t('essay.clock.title')} onClose={onClose}>
      <Text center variant="callout" tone="secondary">
        {t('essay.clock.about')}
      </Text>
      <Segments
        label={t('essay.clock.length')}
        value={minutes}
        onChange={setMinutes}
        options={CLOCK_MINUTES.map((value) => ({ value, label: String(value), name: format.duration(value * 60) }))}
      />
      <Stack gap={8}>
        <Button label={t('essay.clock.start', { time: format.duration(minutes * 60) })} onPress={start} />
        <Button kind="plain" label={t('common.cancel')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}

/** Sets the exam clock going, or takes it away. */
export function ClockChip({ draft: { clock, prompt } }) {
  const t = useT();
  const [setting, setSetting] = useState(false);
  const running = Boolean(clock && !clock.stoppedAt);

  function stop() {
    editDraft({ clock: null });
    toast(t('essay.clock.stopped'), { undo: () => editDraft({ clock }) });
  }

  return (
    <>
      <Chip
        icon="stopwatch-outline"
        lit={running}
        label={t(running ? 'essay.clock.stop' : 'essay.clock.title')}
        onPress={running ? stop : () => setSetting(true)}
      />
      {setting && <ClockSheet prompt={prompt} onClose={() => setSetting(false)} />}
    </>
  );
}

/** The time left, or once the essay is graded the time that it took. */
export function ClockFace({ clock }) {
  const t = useT();
  const format = useFormat();
  const [now, setNow] = useState(Date.now);
  const { secondsLeft, secondsUsed } = readClock(clock, now);
  const ticking = !clock.stoppedAt && secondsLeft > 0;

  useEffect(() => {
    if (!ticking) return undefined;
    const interval = setInterval(() => {
      setNow(Date.now());
      if (readClock(clock, Date.now()).secondsLeft > 0) return;
      haptics.tap();
      AccessibilityInfo.announceForAccessibility(t('essay.clock.up'));
    }, 1000);
    return () => clearInterval(interval);
  }, [ticking, clock, t]);

  const isUp = !clock.stoppedAt && !ticking;
  const tone = isUp ? 'warning' : ticking ? 'text' : 'secondary';
  const running = ticking ? t('essay.clock.left', { time: digitsOf(secondsLeft) }) : t('essay.clock.up');
  return (
    <Inline gap={4}>
      <Icon name="stopwatch-outline" size={15} tone={tone} />
      <Text
        tabular
        bold={!clock.stoppedAt}
        role={isUp ? 'status' : 'timer'}
        variant="footnote"
        tone={tone}
        maxScale={1.5}
      >
        {clock.stoppedAt ? t('essay.clock.took', { time: format.duration(Math.max(60, secondsUsed)) }) : running}
      </Text>
    </Inline>
  );
}
