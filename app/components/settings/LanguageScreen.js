import { LANGUAGES } from '#domain/languages.js';
import { useSetting } from '../../stores/settings';
import { PickList, Screen, useT } from '../../ui';
import { changeSettings } from './changeSettings';

export function LanguageScreen() {
  const t = useT();
  const options = [null, ...LANGUAGES].map((value) => ({
    value,
    label: t(`settings.language.names.${value ?? 'system'}`),
  }));
  return (
    <Screen>
      <PickList
        title={t('settings.language.list')}
        note={t('settings.language.note')}
        options={options}
        value={useSetting('language')}
        onChange={(language) => changeSettings({ language })}
      />
    </Screen>
  );
}
