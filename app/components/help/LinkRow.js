import { useState } from 'react';
import { Linking } from 'react-native';
import { Row, Text } from '../../ui';

/** A number or an address that opens. A tablet may have nothing to call with, and then shows `failure`. */
export function LinkRow({ url, failure, ...props }) {
  const [failed, setFailed] = useState(false);
  return (
    <Row role="link" tone="primary" onPress={() => Linking.openURL(url).catch(() => setFailed(true))} {...props}>
      {failed && (
        <Text role="alert" variant="callout">
          {failure}
        </Text>
      )}
    </Row>
  );
}
