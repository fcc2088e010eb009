import { columnFinder } from '../table.js';

const LENGTH = [
  'Duration',
  'Length',
  'Time spent',
  'Study time',
  'Elapsed',
  '学習時間',
  '勉強時間',
  '読書時間',
  '所要時間',
  '期間',
  '長さ',
];
const lengthIn = (...units) => [...LENGTH, 'Time', '時間'].flatMap((name) => units.map((unit) => `${name} (${unit})`));

const NAMED_SUBJECT = ['Subject', 'Project', 'Activity name', 'Tag'];

/** The headings of each field, the best first: ours, Toggl's, Forest's, Simple Time Tracker's, and people's own. */
const HEADINGS = {
  subject: [
    ...NAMED_SUBJECT,
    'Activity',
    'Course',
    'Class',
    'Category',
    '科目',
    '教科',
    '科目名',
    'プロジェクト',
    '活動',
    'アクティビティ',
    'カテゴリ',
    'カテゴリー',
    'タグ',
  ],
  startDate: ['Start date', 'Date', 'Day', '開始日', '日付', '日にち', '学習日', '勉強日', '年月日', '日'],
  start: [
    'Start time',
    'Time started',
    'Start',
    'Time',
    'Started at',
    'Started',
    'Begin',
    'From',
    'Date time',
    '開始時刻',
    '開始時間',
    '開始日時',
    '開始',
    '時刻',
    '日時',
    '時間帯',
  ],
  endDate: ['End date', 'Stop date', '終了日'],
  end: [
    'End time',
    'Stop time',
    'Time ended',
    'End',
    'Stop',
    'Ended at',
    'Ended',
    'Finish',
    'Finished',
    'To',
    '終了時刻',
    '終了時間',
    '終了日時',
    '終了',
  ],
  minutes: ['Minutes', ...lengthIn('minutes', 'min', 'mins', 'm', '分'), 'Mins', 'Min', '分', '分数'],
  hours: ['Hours', ...lengthIn('h', 'hours', 'hrs', 'decimal', '時間'), 'Hrs', '時間数'],
  seconds: ['Seconds', ...lengthIn('seconds', 'sec', 's', '秒'), '秒', '秒数'],
  duration: [...LENGTH, ...lengthIn('h:mm', 'hh:mm', 'hh:mm:ss'), '時間'],
  content: [
    'Content',
    'Description',
    'Note',
    'Comment',
    'Topic',
    'Memo',
    'Task',
    '内容',
    '学習内容',
    '勉強内容',
    '説明',
    'コメント',
    'メモ',
    '備考',
  ],
  notes: ['Notes', 'メモ', '備考'],
  book: ['Book', '本', '書名', '教材'],
  fromPage: ['From page', '開始ページ'],
  page: ['Page', 'To page', 'ページ', '終了ページ'],
  depth: ['Depth', '深さ'],
  thoughts: ['Quotes and thoughts', '感想'],
  mode: ['Mode'],
  ticked: ['Checked off'],
  pausedSec: ['Break seconds'],
  exactStart: ['Started at'],
  id: ['Session ID'],
};

export const SESSION_FIELDS = Object.keys(HEADINGS);

const findColumns = columnFinder(HEADINGS);
const hasAny = (columns, fields) => fields.some((field) => field in columns);

/** `{field: position}` for a row of headings. */
export function sessionColumns(header) {
  const columns = findColumns(header);
  const { duration, ...others } = columns;
  // 時間 is a length, unless another column gives that and none gives the start.
  const isStart =
    header[duration]?.trim() === '時間' && !('start' in others) && !missingColumn({ ...others, start: 0 });
  return isStart ? { ...others, start: duration } : columns;
}

/** What these columns lack to make a session: "start", "length" or nothing. */
export function missingColumn(columns) {
  const hasStart = hasAny(columns, ['start', 'exactStart']);
  if (!hasStart && !hasAny(columns, ['startDate', 'endDate', 'end'])) return 'start';
  const hasLength = hasAny(columns, ['minutes', 'hours', 'seconds', 'duration']);
  return hasLength || (hasStart && 'end' in columns) ? undefined : 'length';
}

/** The column that version 1.0 took for the subject, and so made a session's id from. */
export const firstSubjectColumn = (header) => columnFinder({ subject: NAMED_SUBJECT })(header).subject;

/** The app that writes these headings, if it is a known one. */
export function sourceApp(header) {
  const marks = { own: ['Session ID'], toggl: ['Billable'], forest: ['Tree Type'], simpleTimeTracker: ['record tags'] };
  return Object.keys(columnFinder(marks)(header))[0];
}
