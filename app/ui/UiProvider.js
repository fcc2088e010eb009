import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { useSetting } from '../stores/settings';
import { TextScale } from './layout';
import { MessageHost } from './messages';
import { BehindOverlays } from './Overlay';
import { SpotCover } from './secondTap';
import { Palette, PALETTES, paperTheme } from './theme';

export function UiProvider({ children }) {
  const colors = PALETTES[useColorScheme()] ?? PALETTES.light;
  const theme = useMemo(() => paperTheme(colors), [colors]);
  return (
    <Palette value={colors}>
      <TextScale value={useSetting('textScale') / 100}>
        <PaperProvider theme={theme}>
          <BehindOverlays>{children}</BehindOverlays>
          <MessageHost />
        </PaperProvider>
        <SpotCover />
      </TextScale>
    </Palette>
  );
}
