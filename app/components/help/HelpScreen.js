import { Card, Columns, Notice, Screen, Text, useLayout, useT } from '../../ui';
import { HelpLines } from './HelpLines';

const Advice = ({ title, children }) => (
  <Card>
    <Text heading variant="headline">
      {title}
    </Text>
    <Text>{children}</Text>
  </Card>
);

export function HelpScreen() {
  const t = useT();
  const { wide } = useLayout();
  return (
    <Screen wide={wide}>
      <Text>{t('help.intro')}</Text>
      <Columns
        left={<HelpLines t={t} />}
        right={
          <>
            <Notice icon="medkit" message={t('help.emergency')} />
            <Advice title={t('help.start.title')}>{t('help.start.text')}</Advice>
            <Advice title={t('help.meanwhile.title')}>{t('help.meanwhile.text')}</Advice>
          </>
        }
      />
    </Screen>
  );
}
