import { changesBetween } from '#domain/essay/changes.js';
import { withChoice } from '#domain/essay/corrections.js';
import { applyCorrections } from '#domain/essay/grading.js';
import { useMemo, useState } from 'react';
import { copyText } from '../../../device/clipboard';
import { Button, Card, Chip, Inline, Text, toast, useT } from '../../../ui';
import { Changes, ChangesKey } from '../marks';

export function Diff({ from, to }) {
  const changes = useMemo(() => changesBetween(from, to), [from, to]);
  return (
    <>
      <Changes changes={changes} testID="diff" />
      {from !== to && <ChangesKey />}
    </>
  );
}

/** The essay with every correction made but the dismissed ones. */
export function Revision({ grade, corrections, choices }) {
  const t = useT();
  const { essay } = grade.data;
  const [marked, setMarked] = useState(true);
  const made = withChoice(corrections, choices, 'accepted', undefined);
  const revision = applyCorrections(essay, made);
  const copy = async () => toast(t((await copyText(revision)) ? 'essay.diff.copied' : 'essay.diff.copyFailed'));

  return (
    <Card>
      <Inline spread wrap>
        <Chip
          icon="git-compare-outline"
          label={t('essay.diff.show')}
          checked={marked}
          onPress={() => setMarked(!marked)}
        />
        <Button kind="plain" icon="copy-outline" label={t('essay.diff.copy')} onPress={copy} />
      </Inline>
      {marked ? <Diff from={essay} to={revision} /> : <Text selectable>{revision}</Text>}
      {made.length < corrections.length && (
        <Text variant="footnote" tone="secondary">
          {t('essay.diff.leftOut', { count: corrections.length - made.length })}
        </Text>
      )}
    </Card>
  );
}
