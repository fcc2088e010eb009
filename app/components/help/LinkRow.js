import { useState } from 'react';
import { Linking } from 'react-native';
import { Row, Text, useT } from '../../ui';

/** A number or an address that opens. A tablet may have nothing to call with, and then says so. */
export function LinkRow({ url, ...props }) {
  const t = useT();
  const [failed, setFailed] = useState(false);
  return (
    <Row role="link" tone="primary" onPress={() => Linking.openURL(url).catch(() => setFailed(true))} {...props}>
      {failed && (
        <Text role="alert" variant="callout">
          {t('help.cannotOpen')}
        </Text>
      )}
    </Row>
  );
}
