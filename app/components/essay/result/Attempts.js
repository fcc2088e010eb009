import { isSameGrader, scoreChanges } from '#domain/essay/attempts.js';
import { useState } from 'react';
import { Card, Labelled, Row, Section, Segments, useT } from '../../../ui';
import { ScoreChange } from '../marks';
import { Diff } from './Revision';

const ChangeRow = ({ title, from, to, change }) => (
  <Row
    title={title}
    value={`${from} → ${to}`}
    right={
      change !== null && <ScoreChange change={change} style={{ minWidth: 40, flexShrink: 0, textAlign: 'right' }} />
    }
  />
);

/** Any two attempts at this essay: the change in each score, and in the text. */
export function Attempts({ grade, previous, attempts }) {
  const t = useT();
  const other = previous ?? attempts.find(({ id }) => id !== grade.id);
  const [first, second] = attempts.filter(({ id }) => id === grade.id || id === other.id);
  const [picked, setPicked] = useState({});
  const from = attempts.find(({ id }) => id === picked.from) ?? first;
  const to = attempts.find(({ id }) => id === picked.to) ?? second;
  const changes = scoreChanges(from.data, to.data);
  const comparable = isSameGrader(from.data, to.data);

  const picker = (side, value) => (
    <Labelled label={t(`essay.compare.${side}`)}>
      <Segments
        label={t(`essay.compare.${side}`)}
        value={value}
        onChange={(id) => setPicked({ ...picked, [side]: id })}
        options={attempts.map(({ id }, index) => ({ value: id, label: t('essay.attempt', { number: index + 1 }) }))}
      />
    </Labelled>
  );

  return (
    <>
      {attempts.length > 2 && picker('from', from.id)}
      {attempts.length > 2 && picker('to', to.id)}
      <Section
        title={t('essay.compare.title', { from: attempts.indexOf(from) + 1, to: attempts.indexOf(to) + 1 })}
        note={!comparable && t('essay.otherGrader')}
      >
        <ChangeRow
          title={t('essay.score')}
          from={from.data.score}
          to={to.data.score}
          change={comparable ? changes.score : null}
        />
        {Object.entries(changes.traits).map(([key, change]) => (
          <ChangeRow
            key={key}
            title={t(`essay.traits.${key}`)}
            from={from.data.traits[key].score}
            to={to.data.traits[key].score}
            change={comparable ? change : null}
          />
        ))}
      </Section>
      <Card>
        <Diff from={from.data.essay} to={to.data.essay} />
      </Card>
    </>
  );
}
