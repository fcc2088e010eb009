import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Row, Screen, Section, Text, useT } from '../../ui';
import { QuotaBanner } from './QuotaBanner';
import { useQuota } from './useQuota';

const GROUPS = {
  practice: [
    { name: 'essay', icon: 'create-outline', to: '/tools/essay' },
    { name: 'questions', icon: 'help-circle-outline', to: '/tools/questions' },
  ],
  lookBack: [
    { name: 'review', icon: 'moon-outline', to: '/review' },
    { name: 'weeklyReport', icon: 'calendar-outline', to: '/tools/weekly-report' },
  ],
};

export function ToolsScreen() {
  const t = useT();
  const { quota, refresh } = useQuota();
  // A tab stays mounted, and credits may have been spent on another device meanwhile.
  useFocusEffect(useCallback(() => void refresh({ cancelRefetch: false }), [refresh]));

  return (
    <Screen>
      <QuotaBanner />
      {Object.entries(GROUPS).map(([group, tools]) => (
        <Section key={group} title={t(`ai.tools.${group}`)}>
          {tools.map(({ name, ...row }) => (
            <Row key={name} title={t(`ai.tools.${name}`)} detail={t(`ai.tools.${name}Detail`)} {...row} />
          ))}
        </Section>
      ))}
      <Text variant="footnote" tone="secondary">
        {[quota && t(`ai.engine.${quota.engine}`), t('ai.charging')].filter(Boolean).join('\n\n')}
      </Text>
    </Screen>
  );
}
