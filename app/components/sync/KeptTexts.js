import { dayOf } from '#domain/dates.js';
import isMatch from 'lodash/isMatch.js';
import { useEffect, useState } from 'react';
import { records, useRecord, useRecords } from '../../stores/records';
import { Button, ButtonRow, Card, Stack, Text, toast, trySaving, useFormat, useT } from '../../ui';

function KeptText({ kept, source, onRestore }) {
  const t = useT();
  const format = useFormat();
  const { createdAt, fields } = kept.data;

  // Restoring may only fill a form, so this copy stays until the record itself holds the text.
  const [chosen, setChosen] = useState(false);
  const held = isMatch(source.data, fields);
  useEffect(() => {
    if (chosen && held) trySaving(() => records.remove(kept.id));
  }, [chosen, held, kept.id]);
  if (held) return null;

  function restore() {
    setChosen(true);
    onRestore(fields);
  }

  async function discard() {
    const undo = await trySaving(() => records.remove(kept.id));
    if (undo) toast(t('sync.kept.discarded'), { undo });
  }

  return (
    <Card tinted>
      <Stack gap={2}>
        <Text heading variant="headline">
          {t('sync.kept.title')}
        </Text>
        <Text variant="footnote" tone="secondary">
          {t('sync.kept.why', { day: format.day(dayOf(createdAt)), time: format.time(createdAt) })}
        </Text>
      </Stack>
      {Object.entries(fields).map(([name, text]) => (
        <Stack key={name} gap={2}>
          {source.type !== 'mood' && (
            <Text bold variant="footnote" tone="secondary">
              {t(`sync.kept.fields.${name}`)}
            </Text>
          )}
          <Text selectable>{String(text)}</Text>
        </Stack>
      ))}
      <ButtonRow>
        <Button kind="outlined" label={t('sync.kept.use')} onPress={restore} />
        <Button kind="plain" label={t('common.discard')} name={t('sync.kept.discard')} onPress={discard} />
      </ButtonRow>
    </Card>
  );
}

/** Offers back each text of this record that lost to an edit on another device. `onRestore` gets its fields. */
export function KeptTexts({ sourceId, onRestore }) {
  const source = useRecord(sourceId);
  const kept = useRecords('keptText').filter(({ data }) => data.sourceId === sourceId);
  if (!source) return null;
  return kept.map((each) => <KeptText key={each.id} kept={each} source={source} onRestore={onRestore} />);
}
