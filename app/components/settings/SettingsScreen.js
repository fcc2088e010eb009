import { hasFocusLock } from '../../device/focusLock';
import { useLanguage } from '../../stores/language';
import { useSetting } from '../../stores/settings';
import { Columns, Row, Screen, Section, useLayout, useT } from '../../ui';
import { AccountSection, ProfileSection } from '../account';

export function SettingsScreen() {
  const t = useT();
  const { wide } = useLayout();
  const textScale = useSetting('textScale');
  const language = useLanguage();

  return (
    <Screen wide={wide}>
      <Columns
        left={
          <>
            <ProfileSection />
            <Section title={t('settings.study')}>
              <Row icon="library-outline" title={t('settings.subjects')} to="/settings/subjects" />
              <Row icon="calendar-outline" title={t('goal.title')} to="/goal" />
              <Row icon="moon-outline" title={t('dayStart.title')} to="/settings/day-start" />
              <Row
                icon="notifications-outline"
                title={t('settings.notifications.title')}
                to="/settings/notifications"
              />
              {hasFocusLock && <Row icon="shield-outline" title={t('settings.focusLock')} to="/settings/focus-lock" />}
            </Section>
            <Section title={t('settings.display')}>
              <Row
                icon="text-outline"
                title={t('settings.textSize.title')}
                value={`${textScale}%`}
                to="/settings/text-size"
              />
              <Row
                icon="language-outline"
                title={t('settings.language.title')}
                value={t(`settings.language.names.${language}`)}
                to="/settings/language"
              />
            </Section>
          </>
        }
        right={
          <>
            <Section title={t('settings.data')}>
              <Row icon="chatbubble-ellipses-outline" title={t('companion.settings')} to="/companion/name" />
              <Row icon="lock-closed-outline" title={t('settings.pin')} to="/settings/pin" />
              <Row icon="download-outline" title={t('settings.import')} to="/settings/import" />
              <Row icon="share-outline" title={t('settings.export.title')} to="/settings/export" />
            </Section>
            <AccountSection />
            <Section>
              <Row icon="information-circle-outline" title={t('about.title')} to="/settings/about" />
            </Section>
          </>
        }
      />
    </Screen>
  );
}
