import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Card } from './Card';
import { useT } from './i18n';
import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';

/** Nothing to show yet. Its children say what to do next, usually with a Button. */
export function Empty({ icon, art, title, message, children }) {
  return (
    <View style={styles.centred}>
      {icon ? <Icon name={icon} size={40} tone="secondary" /> : art}
      <Text center variant="headline">
        {title}
      </Text>
      {message ? (
        <Text center variant="callout" tone="secondary">
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function Loading({ label }) {
  const t = useT();
  const words = label ?? t('common.loading');
  return (
    <View style={styles.centred}>
      <ActivityIndicator aria-label={words} />
      <Text center variant="callout" tone="secondary">
        {words}
      </Text>
    </View>
  );
}

const NOTICE_ICONS = {
  primary: 'information-circle',
  good: 'checkmark-circle',
  warning: 'warning',
  error: 'alert-circle',
};

/** A message in place. `tone` is primary, good, warning or error; its children are its actions. */
export function Notice({ tone = 'primary', icon = NOTICE_ICONS[tone], title, message, children }) {
  return (
    <Card role={tone === 'error' ? 'alert' : 'status'} tinted={tone === 'primary'} style={styles.notice}>
      <View style={styles.line}>
        <Icon name={icon} size={20} tone={tone} />
        <View style={styles.words}>
          {title ? <Text variant="headline">{title}</Text> : null}
          {message ? <Text variant="callout">{message}</Text> : null}
        </View>
      </View>
      {children}
    </Card>
  );
}

/** `value` is a fraction. It may pass 1; the bar stops there. */
export function Progress({ label, value, color }) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, value)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.pressed }]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: color ?? colors.primaryFill }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: 'center', gap: 10, paddingVertical: 32, paddingHorizontal: 12 },
  notice: { padding: 14, gap: 10 },
  line: { flexDirection: 'row', gap: 10 },
  words: { flex: 1, gap: 2 },
  track: { height: 6, borderRadius: 3, overflow: 'hidden' },
});
