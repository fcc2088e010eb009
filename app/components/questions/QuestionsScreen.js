import { EXAM_STYLES } from '#domain/questions/topics.js';
import { costOf } from '#domain/quota.js';
import { MAX_QUESTIONS, QUESTION_SUBJECT_LIMIT, questionRequest } from '#domain/records/questionSet.js';
import range from 'lodash/range.js';
import { useRecords } from '../../stores/records';
import {
  Chip,
  Field,
  go,
  Inline,
  Labelled,
  Row,
  Screen,
  Section,
  Segments,
  Stack,
  Text,
  useForm,
  useT,
} from '../../ui';
import { AiButton, QuotaBanner, useAiTask } from '../ai';
import { useSubjectCheck } from './useSubjectCheck';

const numbers = (from, to) => range(from, to + 1).map((value) => ({ value, label: String(value) }));

/** Each of `rows` is a strip of its own: ten thumb-sized numbers do not fit across a phone. */
const Choice = ({ label, hint, rows, value, onChange }) => (
  <Labelled label={label} hint={hint}>
    {rows.map((options, at) => (
      <Segments key={at} label={label} options={options} value={value} onChange={onChange} />
    ))}
  </Labelled>
);

export function QuestionsScreen({ navigation }) {
  const t = useT();
  const saved = useRecords('questionSet').length;
  const task = useAiTask('questions', { syncFirst: true });
  const form = useForm({
    draft: 'questions',
    initialValues: { subject: t('questions.topics.math'), style: EXAM_STYLES[0], difficulty: 3, count: 5 },
    schema: questionRequest,
    toData: (values) => ({ ...values, subject: values.subject.trim() }),
    async onSubmit(request) {
      const answer = await task.run(request);
      if (answer && navigation.isFocused()) go(`/tools/questions/${answer.record.id}`);
      // The choices stay for the next set.
      return false;
    },
  });
  const { subject } = form.values;
  const { suggestions, refusal } = useSubjectCheck(subject);
  const cost = costOf('questions', form.values);
  const generate = (
    <AiButton
      task={task}
      cost={cost}
      label={t('questions.generate')}
      disabled={Boolean(refusal)}
      onPress={form.submit}
    />
  );

  return (
    <Screen footer={generate}>
      <QuotaBanner cost={cost} />
      {saved > 0 && (
        <Section>
          <Row
            icon="bookmarks-outline"
            title={t('questions.saved')}
            value={String(saved)}
            to="/tools/questions/saved"
          />
        </Section>
      )}
      <Stack gap={10}>
        <Field label={t('questions.subject')} limit={QUESTION_SUBJECT_LIMIT} {...form.field('subject')} />
        {refusal && (
          <Text role="status" variant="footnote" tone="warning">
            {t(`errors.${refusal}`)}
          </Text>
        )}
        <Inline wrap role="radiogroup" aria-label={t('questions.suggestions')}>
          {suggestions.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={name}
              checked={name === subject}
              onPress={() => form.set({ subject: name })}
            />
          ))}
        </Inline>
      </Stack>
      <Choice
        label={t('questions.style')}
        rows={[EXAM_STYLES.map((value) => ({ value, label: t(`questions.styles.${value}`) }))]}
        {...form.field('style')}
      />
      <Choice
        label={t('questions.difficulty')}
        hint={t('questions.difficultyHint')}
        rows={[numbers(1, 5)]}
        {...form.field('difficulty')}
      />
      <Choice label={t('questions.count')} rows={[numbers(1, 5), numbers(6, MAX_QUESTIONS)]} {...form.field('count')} />
    </Screen>
  );
}
