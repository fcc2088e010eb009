import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';

const HEIGHT_RATIO = 1.42;
const LETTERED_FROM = 64;

// The letters are part of a picture, so they follow its size and not the text size setting.
const sized = (fontSize) => ({ fontSize, lineHeight: fontSize * 1.25 });

/** Small enough for the longest word to keep to one line. Japanese breaks anywhere, and so sets no limit. */
function titleSize(title, width) {
  const longest = Math.max(1, ...title.split(/[\s\u3000-\u9fff-]+/).map((word) => word.length));
  return width * Math.max(0.07, Math.min(0.13, 1.08 / longest));
}

/** A book's cover, drawn from its colour and title. A small one carries only the first letter. */
export const Cover = memo(function Cover({ title, author, color, width }) {
  const lettered = width >= LETTERED_FROM;
  const fontSize = lettered ? titleSize(title, width) : width * 0.46;
  const words = { allowFontScaling: false, numberOfLines: 1 };
  return (
    <View aria-hidden style={[styles.cover, { width, height: width * HEIGHT_RATIO, backgroundColor: color }]}>
      <View style={[styles.spine, { width: width * 0.09 }]} />
      <View style={[styles.front, { padding: width * 0.05, gap: width * 0.07 }]}>
        {lettered && <View style={styles.rule} />}
        <Text {...words} numberOfLines={4} style={[styles.words, styles.title, sized(fontSize)]}>
          {lettered ? title : /[\p{L}\p{N}]/u.exec(title.replace(/^(the|an?) /i, ''))?.[0].toUpperCase()}
        </Text>
        {lettered && <View style={styles.rule} />}
        {lettered && author ? (
          <Text {...words} style={[styles.words, sized(width * 0.08)]}>
            {author}
          </Text>
        ) : null}
      </View>
    </View>
  );
});

export const coverOf = ({ title, author, color }, width) => (
  <Cover title={title} author={author} color={color} width={width} />
);

const styles = StyleSheet.create({
  cover: {
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: 2,
    borderTopRightRadius: 6,
    borderBottomRightRadius: 6,
  },
  spine: { backgroundColor: 'rgba(0, 0, 0, 0.22)', borderRightWidth: 1, borderColor: 'rgba(255, 255, 255, 0.25)' },
  front: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  rule: { width: '36%', height: 1, backgroundColor: 'rgba(255, 255, 255, 0.6)' },
  words: { maxWidth: '100%', color: '#FFFFFF', textAlign: 'center' },
  title: { fontWeight: '700' },
});
