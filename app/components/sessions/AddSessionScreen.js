import { lastChoices } from '#domain/sessions/recent.js';
import { useState } from 'react';
import { newId } from '../../device/newId';
import { records } from '../../stores/records';
import { FormFooter, goBack, Screen, toast, useT } from '../../ui';
import { currentShelf } from '../books';
import { currentSubjects } from '../subjects';
import { SessionFields, usualBookId } from './SessionFields';
import { useSessionForm } from './useSessionForm';

const USUAL_SEC = 30 * 60;

function usualSession(book) {
  const { subjectId, depth } = lastChoices(records.list('session'), currentSubjects(), book?.subjectId);
  return { subjectId, depth, bookId: book?.id ?? usualBookId(subjectId), mode: 'direct', durationSec: USUAL_SEC };
}

export function AddSessionScreen({ route }) {
  const t = useT();
  const bookId = route.params?.book;
  const [{ id, original }] = useState(() => ({ id: newId(), original: usualSession(currentShelf().get(bookId)) }));
  const form = useSessionForm({
    id,
    original,
    draft: bookId ? `newSession/${bookId}` : 'newSession',
    onSaved() {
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
