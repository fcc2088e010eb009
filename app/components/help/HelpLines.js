import { HELP_DIRECTORY, HELP_LINES, HELP_REGIONS, helpRegion, linkTo } from '#domain/journal/helpLines.js';
import { getCalendars, getLocales } from 'expo-localization';
import { useState } from 'react';
import { Button, PickList, Section, Stack } from '../../ui';
import { LinkRow } from './LinkRow';

const localRegion = () => helpRegion({ timeZone: getCalendars()[0]?.timeZone, regionCode: getLocales()[0].regionCode });

/** The lines of the region that the device is in, with a way to those of any other, in the language of `t`. */
export function HelpLines({ t }) {
  const [region, setRegion] = useState(localRegion);
  const [choosing, setChoosing] = useState(false);

  if (choosing) {
    const options = HELP_REGIONS.map((value) => ({ value, label: t(`help.regions.${value}`) }));
    const choose = (chosen) => {
      setRegion(chosen);
      setChoosing(false);
    };
    return <PickList title={t('help.where')} options={options} value={region} onChange={choose} />;
  }

  const rows = (HELP_LINES[region] ?? []).flatMap((line) =>
    (line.text ? ['tel', 'sms'] : ['tel']).map((scheme) => (
      <LinkRow
        key={scheme + line.number}
        url={linkTo(scheme, line)}
        failure={t('help.cannotOpen')}
        icon={scheme === 'tel' ? 'call' : 'chatbubble'}
        title={t(`help.${scheme}`, { number: line.number })}
        detail={line.note ? t(`help.${line.note}`, { name: line.name }) : line.name}
      />
    )),
  );

  return (
    <Stack gap={4}>
      <Section title={t(`help.regions.${region}`)}>
        {rows}
        <LinkRow
          url={`https://${HELP_DIRECTORY}`}
          failure={t('help.cannotOpen')}
          icon="globe"
          title={HELP_DIRECTORY}
          detail={t('help.directory')}
        />
      </Section>
      <Button kind="plain" label={t('help.otherRegion')} onPress={() => setChoosing(true)} />
    </Stack>
  );
}
