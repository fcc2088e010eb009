import omit from 'lodash/omit.js';
import sumBy from 'lodash/sumBy.js';
import { applyCorrections } from '#domain/essay/grading.js';

/** The edits that do not overlap an earlier one in the list. */
export function withoutOverlaps(edits) {
  const kept = [];
  for (const edit of edits) {
    if (kept.every(({ start, end }) => end <= edit.start || edit.end <= start)) kept.push(edit);
  }
  return kept;
}

const faultOf = (edit) => omit(edit, 'start', 'end', 'replacement');

/** An essay on its way to its revision: the `text` so far, and the `changes` that lead there from the `essay`. */
export const draftOf = (essay) => ({ essay, text: essay, changes: [] });

/** Where each change now lies in the draft's text, and how much longer it made that text. */
export function placed(changes) {
  let shift = 0;
  return changes.map(({ start, end, replacement, faults }) => {
    const growth = replacement.length - (end - start);
    shift += growth;
    return { start: start + shift - growth, end: end + shift, growth, faults };
  });
}

/** Where a stretch of the essay, which is one of the draft's changes or lies between them, now is in its text. */
export function spanInText({ changes }, { start, end }) {
  const moved = (offset) =>
    offset +
    sumBy(changes, (change) => (change.end <= offset ? change.replacement.length - (change.end - change.start) : 0));
  return { start: moved(start), end: moved(end) };
}

function overlapping(spans) {
  const groups = [];
  for (const span of spans.toSorted((a, b) => a.start - b.start)) {
    const group = groups.at(-1);
    if (group && span.start < group.end) {
      group.end = Math.max(group.end, span.end);
      group.spans.push(span);
    } else groups.push({ start: span.start, end: span.end, spans: [span] });
  }
  return groups;
}

/**
 * Makes edits to the draft's text. Each pass of rules reads what the last one mended, so an edit may touch an earlier
 * change; the two then become one change, with both faults, that still points into the essay as it was written.
 */
export function revise(draft, proposed) {
  const edits = withoutOverlaps(proposed);
  let shift = 0;
  const changes = overlapping([...placed(draft.changes), ...edits]).map(({ start, end, spans }) => {
    const earlier = spans.filter((span) => span.faults);
    const fresh = spans.filter((span) => !span.faults);
    const essayStart = start - shift;
    for (const { growth } of earlier) shift += growth;
    const inside = fresh.map((edit) => ({ ...edit, start: edit.start - start, end: edit.end - start }));
    return {
      start: essayStart,
      end: end - shift,
      replacement: applyCorrections(draft.text.slice(start, end), inside),
      faults: [...earlier.flatMap(({ faults }) => faults), ...fresh.map(faultOf)],
    };
  });
  return {
    essay: draft.essay,
    text: applyCorrections(draft.text, edits),
    changes: changes.filter(({ start, end, replacement }) => draft.essay.slice(start, end) !== replacement),
  };
}
