import { BUILT_IN_TOPICS, builtInTopic } from '#domain/questions/topics.js';
import { CORRECTIONS_DECK_ID } from '#domain/vocabulary/corrections.js';
import uniq from 'lodash/uniq.js';
import { useMemo } from 'react';
import { useRecords } from '../../stores/records';
import { useT } from '../../ui';
import { useQuota } from '../ai';
import { useSubjects } from '../subjects';

/** `{suggestions, refusal}`: subjects worth offering with this server's engine, and why it would refuse `subject`. */
export function useSubjectCheck(subject) {
  const t = useT();
  const engine = useQuota().quota?.engine;
  const decks = useRecords('deck');
  const cards = useRecords('card');
  const own = useSubjects().active.map(({ name }) => name);
  const refusal = useMemo(
    () => (engine === 'built-in' && subject.trim() ? builtInTopic(subject, { decks, cards }).refusal : undefined),
    [engine, subject, decks, cards],
  );

  const topics = BUILT_IN_TOPICS.map((topic) => t(`questions.topics.${topic}`));
  const deckNames = decks.filter(({ id }) => id !== CORRECTIONS_DECK_ID).map(({ data }) => data.name);
  return { refusal, suggestions: uniq([...(engine === 'model' && own.length ? own : topics), ...deckNames]) };
}
