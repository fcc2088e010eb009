import { useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, IconButton, Inline, Palette, PALETTES, Text, useColors, useT } from '../../ui';
import { NIGHT } from '../companion';
import { Stage } from './Stage';

/** The timer alone, over the header and the tabs. Its children are its controls. */
export function FullScreen({ mode, phase, caption, onClose, children }) {
  const t = useT();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [room, setRoom] = useState(null);
  const night = mode === 'campfire';
  const ground = {
    backgroundColor: night ? NIGHT : colors.background,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
  };
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('timer.title')}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <Palette value={night ? PALETTES.dark : colors}>
        <View style={[styles.fill, ground]}>
          <Inline spread style={styles.top}>
            <Text tone="secondary" numberOfLines={1}>
              {caption}
            </Text>
            <IconButton icon="contract-outline" label={t('timer.leaveFullScreen')} onPress={onClose} />
          </Inline>
          <ScrollView
            tabIndex={0}
            style={styles.fill}
            contentContainerStyle={styles.centred}
            onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
          >
            {room && <Stage mode={mode} phase={phase} room={room} />}
          </ScrollView>
          <View style={styles.controls}>{children}</View>
        </View>
      </Palette>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  top: { paddingLeft: GUTTER, paddingRight: 4, paddingTop: 4 },
  centred: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  controls: { width: '100%', maxWidth: 480, alignSelf: 'center', padding: GUTTER },
});
