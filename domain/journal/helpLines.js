const line = (name, number, more) => ({ name, number, ...more });
const forYoung = { note: 'forYoung' };
const samaritans = line('Samaritans', '116 123');

/**
 * `name` is the service's own and is not translated. `text` says that the number also takes messages, and
 * `note` names the string that says whom it is for.
 */
export const HELP_LINES = {
  US: [line('988 Suicide & Crisis Lifeline', '988', { text: true })],
  CA: [
    line('9-8-8 Suicide Crisis Helpline', '988', { text: true }),
    line('Kids Help Phone', '1-800-668-6868', forYoung),
  ],
  GB: [samaritans, line('Childline', '0800 1111', forYoung)],
  IE: [samaritans],
  AU: [line('Lifeline', '13 11 14'), line('Kids Helpline', '1800 55 1800', forYoung)],
  JP: [
    line('よりそいホットライン', '0120-279-338'),
    line('よりそいホットライン', '0120-279-226', { note: 'from.fukushima' }),
    line('24時間子供SOSダイヤル', '0120-0-78310', forYoung),
  ],
  KR: [line('자살예방상담전화', '109'), line('청소년상담', '1388', forYoung)],
  TW: [line('安心專線', '1925')],
};

export const HELP_DIRECTORY = 'findahelpline.com';
const ELSEWHERE = 'elsewhere';
export const HELP_REGIONS = [...Object.keys(HELP_LINES), ELSEWHERE];

const ZONES = {
  'Asia/Tokyo': 'JP',
  'Asia/Seoul': 'KR',
  'Asia/Taipei': 'TW',
  'Europe/London': 'GB',
  'Europe/Dublin': 'IE',
  'Australia/': 'AU',
};
const NORTH_AMERICA = /^(America\/|Pacific\/Honolulu|UTC$)/;

/**
 * Whose lines can be reached from here. The time zone says where a device is, and its region setting only where it
 * is from: browsers all over the world say "US".
 */
export function helpRegion({ timeZone, regionCode }) {
  const zone = Object.keys(ZONES).find((start) => timeZone?.startsWith(start));
  if (zone) return ZONES[zone];
  if (!timeZone) return regionCode in HELP_LINES ? regionCode : ELSEWHERE;
  return NORTH_AMERICA.test(timeZone) && ['US', 'CA'].includes(regionCode) ? regionCode : ELSEWHERE;
}

/** `scheme` is `tel` or `sms`. */
export const linkTo = (scheme, { number }) => `${scheme}:${number.replace(/\D/g, '')}`;
