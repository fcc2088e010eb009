import { Button, Sheet, Stack, Text, useT } from '../../ui';

const POINTS = ['uses', 'sees', 'never', 'stays'];

/** Stands apart from the explanation and needs a yes, as Google Play requires of an accessibility service. */
export function Disclosure({ onAgree, onClose }) {
  const t = useT();
  return (
    <Sheet title={t('focusLock.disclosure.title')} onClose={onClose}>
      {POINTS.map((point) => (
        <Text key={point} variant="callout">
          {t(`focusLock.disclosure.${point}`)}
        </Text>
      ))}
      <Stack gap={8}>
        <Button label={t('focusLock.disclosure.agree')} onPress={onAgree} />
        <Button kind="outlined" label={t('focusLock.disclosure.decline')} onPress={onClose} />
      </Stack>
    </Sheet>
  );
}
