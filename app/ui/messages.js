import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { logError } from '../stores/errorLog';
import { Button, IconButton } from './Button';
import { Inline, Stack } from './Card';
import { translate } from './i18n';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { HEADER_HEIGHT, Palette, PALETTES } from './theme';

const host = {};

/** Asks a question and resolves to the chosen `{value, label, kind?, destructive?}`'s value, or null if dismissed. */
export const ask = (question) =>
  new Promise((resolve) => {
    host.dismissQuestion?.();
    host.dismissQuestion = () => resolve(null);
    host.setQuestion({ ...question, resolve });
  });

/** Resolves to whether the student chose `action`. */
export const confirm = async ({ title, message, action, cancel = translate('common.cancel'), destructive }) =>
  (await ask({
    title,
    message,
    choices: [
      { value: true, label: action, destructive },
      { value: false, label: cancel, kind: destructive ? 'filled' : 'outlined' },
    ],
  })) === true;

/** A short message under the header. With `undo` it offers Undo for a while; an `{label, onPress}` action stays on offer. */
export const toast = (message, { undo, action } = {}) =>
  host.setNote({
    message,
    action: undo ? { label: translate('common.undo'), onPress: undo } : action,
    duration: undo ? 10_000 : action ? Infinity : 4000,
    key: Date.now(),
  });

/** Runs a write to the device's store. If it fails the student is told, and the result is undefined. */
export async function trySaving(write) {
  try {
    return await write();
  } catch (error) {
    logError(error, 'save');
    toast(translate('errors.saveFailed'));
  }
}

export function MessageHost() {
  const [question, setQuestion] = useState(null);
  const [note, setNote] = useState(null);
  const { top } = useSafeAreaInsets();
  // Not a `maxWidth`, which Paper gives to an inner view on iOS.
  const width = Math.min(useWindowDimensions().width * 0.92, 480);
  useEffect(() => void Object.assign(host, { setQuestion, setNote }), []);

  const answer = (value) => {
    setQuestion(null);
    question.resolve(value);
  };
  const act = () => {
    setNote(null);
    trySaving(note.action.onPress);
  };

  return (
    <>
      {note && (
        <Snackbar
          key={note.key}
          visible
          duration={note.duration}
          onDismiss={() => setNote(null)}
          wrapperStyle={[styles.toastArea, { top: top + HEADER_HEIGHT }]}
          style={[styles.toast, { width }]}
        >
          <Palette value={PALETTES.dark}>
            <Inline gap={0} style={styles.toastLine}>
              <Inline spread wrap gap={0} style={styles.toastWords}>
                <Text variant="callout">{note.message}</Text>
                {note.action && <Button kind="plain" label={note.action.label} onPress={act} />}
              </Inline>
              <IconButton
                icon="close"
                size={18}
                tone="secondary"
                label={translate('common.dismiss')}
                onPress={() => setNote(null)}
              />
            </Inline>
          </Palette>
        </Snackbar>
      )}
      {question && (
        <Sheet title={question.title} onClose={() => answer(null)}>
          {question.message ? (
            <Text center variant="callout" tone="secondary">
              {question.message}
            </Text>
          ) : null}
          <Stack gap={8}>
            {question.choices.map(({ value, ...choice }) => (
              <Button key={choice.label} {...choice} onPress={() => answer(value)} />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At the foot of the screen it would cover the main button, or be covered by the keyboard.
  toastArea: { bottom: 'auto', alignItems: 'center' },
  toast: { borderRadius: 12 },
  toastLine: { marginVertical: -10, marginRight: -12 },
  toastWords: { flex: 1 },
});
