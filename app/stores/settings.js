import isEmpty from 'lodash/isEmpty.js';
import { accountValue } from './account';
import { deviceValue, useDeviceValue } from './deviceValues';

const USUAL = {
  /** 50 to 200, in percent. */
  textScale: 100,
  /** Null follows the system. */
  language: null,
  breakAlerts: true,
  longTimerAlert: false,
  /** `HH:mm`, or null for no daily reminder. */
  dailyReminder: null,
};

// The language belongs to the device, as Sign in needs one too. The rest belongs to each account.
const ofDevice = deviceValue(() => 'settings', {});
const ofAccount = accountValue('settings', {});

let last = {};

export const settings = {
  subscribe: ofDevice.subscribe,

  /** The same object until something in it changes. */
  get() {
    const [own, { language = null }] = [ofAccount.get(), ofDevice.get()];
    if (last.own !== own || last.all.language !== language) last = { own, all: { ...USUAL, ...own, language } };
    return last.all;
  },

  merge: ({ language, ...own }) =>
    Promise.all([language !== undefined && ofDevice.merge({ language }), !isEmpty(own) && ofAccount.merge(own)]),
};

export const useSetting = (name) => useDeviceValue(settings, (all) => all[name]);

/** Version 1.0 kept all settings for the whole device. Each of these accounts gets its own copy of them, once. */
export async function handSettingsTo(accountKeys) {
  const { language, ...shared } = ofDevice.get();
  if (isEmpty(shared)) return;
  const owners = accountKeys.map(ofAccount.of);
  await Promise.all(owners.map((own) => own.set({ ...shared, ...own.get() })));
  await ofDevice.set({ language });
}
