import { lastChoices } from '#domain/sessions/recent.js';
import { useState } from 'react';
import { newId } from '../../device/newId';
import { records } from '../../stores/records';
import { FormFooter, goBack, Screen, toast, useT } from '../../ui';
import { currentSubjects } from '../subjects';
import { SessionFields } from './SessionFields';
import { useSessionForm } from './useSessionForm';

const USUAL_SEC = 30 * 60;

export function AddSessionScreen() {
  const t = useT();
  const [{ id, original }] = useState(() => ({
    id: newId(),
    original: { ...lastChoices(records.list('session'), currentSubjects()), mode: 'direct', durationSec: USUAL_SEC },
  }));
  const form = useSessionForm({
    id,
    original,
    draft: 'newSession',
    async onSave(data) {
      await records.save({ type: 'session', id, data });
      toast(t('sessions.added'));
      goBack();
    },
  });

  return (
    <Screen footer={<FormFooter form={form} onDiscard={goBack} />}>
      <SessionFields form={form} />
    </Screen>
  );
}
