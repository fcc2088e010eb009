import { canBeDrilled } from '#domain/essay/drill.js';
import { returningKinds } from '#domain/essay/progress.js';
import { useRecords } from '../../../stores/records';
import { Row, Section, useT } from '../../../ui';
import { choicesOf } from '../actions';
import { DRILL } from '../links';

export function useReturningKinds() {
  // Dismissing a correction changes the count.
  useRecords('essayChoices');
  return returningKinds(useRecords('essayGrade'), choicesOf);
}

/** The way to the drill, if it has anything to ask. Given a grade's `corrections`, only if one is of a returning kind. */
export function DrillOffer({ corrections }) {
  const t = useT();
  const isOffered = ({ kind, errors }) =>
    errors.some(({ correction }) => canBeDrilled(correction)) &&
    (!corrections || corrections.some((correction) => correction.kind === kind));
  if (!useReturningKinds().kinds.some(isOffered)) return null;
  return (
    <Section>
      <Row icon="repeat-outline" title={t('essay.drill.offer')} detail={t('essay.drill.offerWhy')} to={DRILL} />
    </Section>
  );
}
