/** Each kind of file: its icon, the `type` of record that it is mainly made of, and where those are shown. */
export const KINDS = {
  sessions: { icon: 'time-outline', type: 'session', shownAt: '/sessions' },
  daylio: { icon: 'happy-outline', type: 'mood', shownAt: '/companion' },
  library: { icon: 'library-outline', type: 'book', shownAt: '/books' },
  cards: { icon: 'albums-outline', type: 'card', shownAt: '/vocabulary' },
  backup: { icon: 'archive-outline', shownAt: '/' },
};

const NAMED_TYPES = [
  'session',
  'mood',
  'reflection',
  'review',
  'essayGrade',
  'book',
  'card',
  'deck',
  'plan',
  'subject',
];

/** Counts by type as lines such as "3 sessions". The types that a student never meets by name share the last one. */
export function countLines(counts, t) {
  const others = Object.entries(counts).reduce(
    (sum, [type, count]) => sum + (NAMED_TYPES.includes(type) ? 0 : count),
    0,
  );
  const named = NAMED_TYPES.filter((type) => counts[type]).map((type) =>
    t(`transfer.types.${type}`, { count: counts[type] }),
  );
  return others ? [...named, t('transfer.types.others', { count: others })] : named;
}

/** Up to `most` items on one line. */
export const listed = (items, most, t) =>
  [...items.slice(0, most), ...(items.length > most ? ['…'] : [])].join(t('transfer.separator'));
