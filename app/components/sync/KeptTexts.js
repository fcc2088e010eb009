import { dayOf } from '#domain/dates.js';
import { RECORD_TYPES } from '#domain/records/index.js';
import { useRecord } from '../../stores/records';
import { Button, Card, Inline, Stack, Text, useFormat, useT } from '../../ui';
import { asLines, canRevive, copy, discard, revive, swapIn } from './keptActions';
import { useKeptTexts } from './useKeptTexts';

/** One field's kept words. Away from its record, they stand above what that `now` says. */
function Words({ label, text, now }) {
  const t = useT();
  return (
    <Stack gap={2}>
      {label && (
        <Text bold variant="footnote" tone="secondary">
          {label}
        </Text>
      )}
      <Text selectable>{asLines(text)}</Text>
      {now !== undefined && (
        <Text selectable variant="callout" tone="secondary">
          {now ? t('sync.kept.nowSays', { text: now }) : t('sync.kept.nowEmpty')}
        </Text>
      )}
    </Stack>
  );
}

/** A kept text and what can be done with it. `inPlace` is for one that is shown beside its record. */
export function KeptText({ kept, inPlace, onUsed }) {
  const t = useT();
  const format = useFormat();
  const { sourceId, sourceType, createdAt, fields } = kept.data;
  const source = useRecord(sourceId);
  const type = source?.type ?? sourceType;
  const hasLabels = RECORD_TYPES[type]?.keptFields?.length !== 1;
  const title = t('sync.kept.title');

  async function use() {
    if (await swapIn(kept, source)) onUsed?.();
  }

  return (
    <Card tinted={inPlace}>
      <Stack gap={2}>
        <Text heading variant="headline">
          {inPlace ? title : t(`sync.kept.types.${type}`, { defaultValue: title })}
        </Text>
        <Text variant="footnote" tone="secondary">
          {t(source ? 'sync.kept.why' : 'sync.kept.whyDeleted', {
            day: format.day(dayOf(createdAt)),
            time: format.time(createdAt),
          })}
        </Text>
      </Stack>
      {Object.entries(fields).map(([name, text]) => (
        <Words
          key={name}
          label={hasLabels && t(`sync.kept.fields.${name}`, { defaultValue: name })}
          text={text}
          now={source && !inPlace ? asLines(source.data[name] ?? '') : undefined}
        />
      ))}
      <Inline wrap>
        {source && <Button kind="outlined" label={t('sync.kept.use')} onPress={use} />}
        {!source && canRevive(kept) && (
          <Button kind="outlined" label={t('sync.kept.revive')} onPress={() => revive(kept)} />
        )}
        <Button kind="plain" label={t('sync.kept.copy')} onPress={() => copy(kept)} />
        <Button kind="plain" label={t('common.discard')} name={t('sync.kept.discard')} onPress={() => discard(kept)} />
      </Inline>
    </Card>
  );
}

/** Offers back each text of this record that lost to an edit on another device. */
export const KeptTexts = ({ sourceId, onUsed }) =>
  useKeptTexts()
    .filter(({ data }) => data.sourceId === sourceId)
    .map((kept) => <KeptText inPlace key={kept.id} kept={kept} onUsed={onUsed} />);
