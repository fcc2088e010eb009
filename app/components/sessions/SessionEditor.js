import { changedFields } from '#domain/sessions/form.js';
import { useState } from 'react';
import { draft } from '../../stores/drafts';
import { records } from '../../stores/records';
import { Button, FormFooter, Page, toast, trySaving, useT } from '../../ui';
import { KeptTexts, RejectedMark } from '../sync';
import { SessionFields } from './SessionFields';
import { TitleSummary } from './TitleSummary';
import { useSessionForm } from './useSessionForm';

const draftOf = ({ id }) => `session/${id}`;

function Editor({ opened, session, onDone }) {
  const t = useT();
  const { id } = opened;
  const form = useSessionForm({
    id,
    original: opened.data,
    draft: draftOf(opened),
    async onSave(data) {
      // If another device deleted it meanwhile, saving brings the whole of it back.
      const fields = records.get(id) ? changedFields(data, opened.data) : { ...opened.data, ...data };
      if (Object.keys(fields).length) await records.save({ type: 'session', id, data: fields, opened });
      onDone();
    },
  });

  async function remove() {
    toast(t('sessions.deleted'), { undo: await records.remove(id) });
    form.discard();
    onDone();
  }

  return (
    <Page footer={<FormFooter form={form} onDiscard={onDone} />}>
      <RejectedMark record={session} />
      <KeptTexts sourceId={id} onRestore={form.set} />
      {session.data.content ? <TitleSummary session={session} /> : null}
      <SessionFields form={form} />
      <Button destructive icon="trash-outline" label={t('sessions.delete')} onPress={() => trySaving(remove)} />
    </Page>
  );
}

/** Edits or deletes a session. It follows another device's changes only until something is typed here. */
export function SessionEditor({ session, onDone }) {
  const [opened, setOpened] = useState(session);
  if (session !== opened && (session.id !== opened.id || !draft(draftOf(opened)).get())) setOpened(session);
  return <Editor key={opened.id + JSON.stringify(opened.data)} opened={opened} session={session} onDone={onDone} />;
}
