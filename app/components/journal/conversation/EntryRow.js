import { hasNewFeelings } from '#domain/journal/heardFeelings.js';
import { isOutdated } from '#domain/records/reflection.js';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Button, go, IconButton, Inline, Stack, useT } from '../../../ui';
import { QuietOffer, useConcern } from '../../help';
import { KeptTexts, RejectedMark } from '../../sync';
import { Reflection, ReflectionPreview } from '../reflection/Reflection';
import { SortButton } from '../reflection/SortButton';
import { removeEntry } from '../removing';
import { Bubble } from './Bubble';

function Actions({ entry }) {
  const t = useT();
  const edit = () => go(`/companion/entries/${entry.id}`);
  const words = entry.data.text
    ? { label: t('common.edit'), name: t('journal.edit') }
    : { label: t('journal.addWords') };
  return (
    <Inline wrap gap={0} style={styles.actions}>
      <Button kind="plain" icon="create-outline" {...words} onPress={edit} />
      <IconButton icon="trash-outline" size={20} label={t('journal.delete')} onPress={() => removeEntry(entry.id)} />
    </Inline>
  );
}

/** An entry and its reflection. Only the `open` one shows its actions and its whole reflection. */
export const EntryRow = memo(function EntryRow({ entry, reflection, open, on, reveal }) {
  const toggle = () => on.open(open ? null : entry.id);
  const outdated = Boolean(reflection) && isOutdated(reflection.data, entry.data);
  const sortable = Boolean(entry.data.text?.trim()) && (!reflection || outdated || hasNewFeelings(reflection.data));
  const concern = useConcern(open ? entry.data.text : '');
  const quietOffer = concern && concern !== 'none' && <QuietOffer />;

  return (
    <Stack gap={4} style={styles.row}>
      <Bubble entry={entry} open={open} onPress={toggle} />
      <RejectedMark record={entry} />
      {open && <Actions entry={entry} />}
      <KeptTexts sourceId={entry.id} />
      {reflection && !open && <ReflectionPreview reflection={reflection} outdated={outdated} onPress={toggle} />}
      {reflection && open && (
        <Reflection
          key={reflection.id}
          entry={entry}
          reflection={reflection}
          outdated={outdated}
          onShown={reveal}
          onAnswer={() => on.write({ replyTo: reflection.id })}
        >
          {quietOffer}
        </Reflection>
      )}
      {sortable && concern && (
        <SortButton
          entry={entry}
          reflection={reflection}
          shown={open}
          worrying={concern === 'clear'}
          onCrisis={on.crisis}
        />
      )}
      {!reflection && quietOffer}
    </Stack>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: 8 },
  actions: { justifyContent: 'flex-end' },
});
