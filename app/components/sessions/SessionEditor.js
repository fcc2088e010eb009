import { totalSeconds } from '#domain/sessions/range.js';
import { useState } from 'react';
import { draft } from '../../stores/drafts';
import { records } from '../../stores/records';
import { Button, FormFooter, Page, Row, Section, toast, trySaving, useFormat, useT } from '../../ui';
import { coverOf, useShelf } from '../books';
import { KeptTexts, RejectedMark } from '../sync';
import { SessionFields } from './SessionFields';
import { useSessionForm } from './useSessionForm';

const draftOf = ({ id }) => `session/${id}`;

function BookLink({ session }) {
  const t = useT();
  const format = useFormat();
  const book = useShelf().of(session);
  if (!book) return null;
  const { id, title, sessions } = book;
  const detail = `${format.duration(totalSeconds(sessions))} · ${t('sessions.count', { count: sessions.length })}`;
  return (
    <Section>
      <Row left={coverOf(book, 28)} title={title} titleLines={2} detail={detail} to={`/books/${id}`} />
    </Section>
  );
}

function Editor({ opened, session, onDone }) {
  const t = useT();
  const { id } = opened;
  const form = useSessionForm({ id, opened, draft: draftOf(opened), onSaved: onDone });

  async function remove() {
    toast(t('sessions.deleted'), { undo: await records.remove(id, { opened: form.opened }) });
    form.discard();
    onDone();
  }

  return (
    <Page footer={<FormFooter form={form} onDiscard={onDone} />}>
      <RejectedMark record={session} />
      <KeptTexts sourceId={id} />
      <BookLink session={session} />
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
