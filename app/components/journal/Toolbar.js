import { StyleSheet } from 'react-native';
import { Button, go, IconButton, Inline, Tap, TOUCH, useColors, useLayout, useT } from '../../ui';
import { Companion, useCompanionName } from '../companion';

/** The ways out of the journal. "Get help" keeps its words however little room there is. */
export function Toolbar() {
  const t = useT();
  const name = useCompanionName();
  const { border } = useColors();
  const { cramped } = useLayout();
  const lookBack = {
    icon: 'analytics-outline',
    label: t('journal.back.title'),
    onPress: () => go('/companion/looking-back'),
  };
  return (
    <Inline spread gap={0} style={[styles.bar, { borderColor: border }]}>
      <Tap label={t('journal.rename', { name })} onPress={() => go('/companion/name')} style={styles.avatar}>
        <Companion size={38} />
      </Tap>
      <Inline gap={0} style={styles.links}>
        {cramped ? <IconButton {...lookBack} /> : <Button kind="plain" {...lookBack} />}
        <Button
          kind="plain"
          icon={!cramped && 'help-buoy-outline'}
          label={t('help.title')}
          onPress={() => go('/help')}
          style={styles.help}
        />
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, borderBottomWidth: StyleSheet.hairlineWidth },
  avatar: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH / 2 },
  links: { flexShrink: 1 },
  help: { flexShrink: 1, paddingVertical: 2 },
});
