import { StyleSheet } from 'react-native';
import { Button, go, IconButton, Inline, Text, TOUCH, useColors, useLayout, useT } from '../../ui';
import { Companion, LiveCompanion, useCompanionReply } from '../companion';
import { Speech } from './reflection/Speech';

/** What the companion says to a tap. */
function Reply({ reply, onClose }) {
  const t = useT();
  const { cramped } = useLayout();
  return (
    <Inline style={styles.reply}>
      {!cramped && <Companion pose={reply.pose} size={72} />}
      <Speech style={styles.speech}>
        <Text role="status">{reply.line}</Text>
        <Inline spread gap={0} style={styles.replyActions}>
          <Button
            kind="plain"
            label={t('companion.nameAndMemory')}
            onPress={() => go('/companion/name')}
            style={styles.links}
          />
          <IconButton icon="close" size={18} tone="secondary" label={t('common.dismiss')} onPress={onClose} />
        </Inline>
      </Speech>
    </Inline>
  );
}

/** The ways out of the journal. "Get help" keeps its words however little room there is. */
export function Toolbar() {
  const t = useT();
  const { reply, next, clear } = useCompanionReply();
  const { border } = useColors();
  const { cramped } = useLayout();
  const lookBack = {
    icon: 'analytics-outline',
    label: t('journal.back.title'),
    onPress: () => go('/companion/looking-back'),
  };
  return (
    <>
      <Inline spread gap={0} style={[styles.bar, { borderColor: border }]}>
        <LiveCompanion size={38} onPress={next} style={styles.avatar} />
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
      {reply && <Reply reply={reply} onClose={clear} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: 8, borderBottomWidth: StyleSheet.hairlineWidth },
  avatar: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center', borderRadius: TOUCH / 2 },
  reply: { width: '100%', maxWidth: 480, alignItems: 'flex-start', paddingHorizontal: 12, paddingVertical: 8 },
  speech: { flex: 1, maxWidth: '100%', gap: 0 },
  replyActions: { marginHorizontal: -9, marginBottom: -8 },
  links: { flexShrink: 1 },
  help: { flexShrink: 1, paddingVertical: 2 },
});
