import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Inline, Notice, Stack, Text, useT } from '../../ui';
import { AiFootnote } from '../ai';

const LISTS = [
  { name: 'done', icon: 'checkmark-circle-outline', tone: 'good' },
  { name: 'open', icon: 'ellipse-outline', tone: 'warning' },
  { name: 'tomorrow', icon: 'arrow-forward-circle-outline', tone: 'primary' },
];

/** A `reviewSummary` record. */
export function Summary({ summary: { data }, outdated, onDelete }) {
  const t = useT();
  const filled = LISTS.filter(({ name }) => data[name]?.length);
  return (
    <Stack>
      {outdated && <Notice tone="warning" message={t('review.outdated')} />}
      {filled.length === 0 && <Notice message={t('review.nothingToSort')} />}
      {filled.map(({ name, icon, tone }) => (
        <Card key={name} role="group" aria-label={t(`review.lists.${name}`)} tinted={name === 'tomorrow'}>
          <Text heading variant="headline">
            {t(`review.lists.${name}`)}
          </Text>
          {data[name].map((line, index) => (
            <Inline key={index} style={styles.line}>
              <Icon name={icon} tone={tone} size={20} />
              <Text selectable>{line}</Text>
            </Inline>
          ))}
        </Card>
      ))}
      <Button destructive kind="plain" label={t('review.deleteSummary')} onPress={onDelete} />
      <AiFootnote engine={data.engine} />
    </Stack>
  );
}

const styles = StyleSheet.create({ line: { alignItems: 'flex-start' } });
