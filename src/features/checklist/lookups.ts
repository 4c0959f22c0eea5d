import { LOOKUP_IDS, type LookupId } from '../../domain/checklist';
import type { PhonePlatform } from '../../domain/deviceSnapshot';
import type { IconName } from '../../ui/Icon';

/** Something that no app can read, so the tester looks it up. */
export type Lookup = {
  kind: 'lookup';
  id: LookupId;
  title: string;
  icon: IconName;
  purpose: string;
  /** Text, not a link: Apple rejects apps that open a specific Settings page. */
  location: string;
  goodAnswer: string;
};

type LookupText = Omit<Lookup, 'kind' | 'id' | 'icon'>;

const ICONS: Record<LookupId, IconName> = {
  batteryCapacity: 'battery-half-outline',
  partsHistory: 'construct-outline',
  carrierLock: 'cellular-outline',
  deviceManagement: 'briefcase-outline',
  biometrics: 'finger-print-outline',
  earpiece: 'call-outline',
  sideButtons: 'power-outline',
  bodyDamage: 'water-outline',
  imei: 'barcode-outline',
  accountLock: 'lock-closed-outline',
};

const IOS_TEXTS: Record<LookupId, LookupText> = {
  batteryCapacity: {
    title: 'Battery capacity',
    purpose: 'A worn battery runs out sooner and costs money to replace.',
    location: 'Settings > Battery > Battery Health (or Battery Health & Charging)',
    goodAnswer: 'Maximum Capacity is 80% or more, with no service message.',
  },
  partsHistory: {
    title: 'Parts and service',
    purpose: 'It shows whether a repair used genuine parts.',
    location: 'Settings > General > About > Parts and Service History',
    goodAnswer: 'The section isn’t there, or every part in it is genuine.',
  },
  carrierLock: {
    title: 'Carrier Lock',
    purpose: 'A locked phone works on one network only.',
    location: 'Settings > General > About > Carrier Lock (or Network Provider Lock)',
    goodAnswer: 'It says “No SIM restrictions”.',
  },
  deviceManagement: {
    title: 'Device management',
    purpose: 'A company or school can control, lock or erase a phone that it manages.',
    location: 'Settings > General > VPN & Device Management',
    goodAnswer: 'No management profile is listed.',
  },
  biometrics: {
    title: 'Face ID or Touch ID',
    purpose: 'It can stop working after a drop or a repair.',
    location: 'Settings > Face ID & Passcode (or Touch ID & Passcode)',
    goodAnswer: 'Setup finishes, and it then unlocks the phone.',
  },
  earpiece: {
    title: 'Test call',
    purpose: 'Calls use the earpiece, which the Speaker test doesn’t cover.',
    location: 'Call someone and hold the phone to your ear.',
    goodAnswer: 'You hear each other clearly, with no crackle.',
  },
  sideButtons: {
    title: 'Side buttons',
    purpose: 'Buttons wear out, and a drop can jam them.',
    location: 'Try the side button, the silent switch or Action button, and any others.',
    goodAnswer: 'Each one clicks and works the first time.',
  },
  bodyDamage: {
    title: 'Body and liquid damage',
    purpose: 'A bent frame or liquid inside can cause faults months later.',
    location: 'Take off the case. Shine a light on the lenses, the port and inside any SIM slot.',
    goodAnswer: 'No bends, gaps, misted lenses or corrosion, and no red mark in the SIM slot.',
  },
  imei: {
    title: 'IMEI matches the box',
    purpose: 'A different number can mean a swapped or stolen phone.',
    location: 'Settings > General > About > IMEI',
    goodAnswer: 'It matches the box or the receipt. Onceover never stores the number.',
  },
  accountLock: {
    title: 'Activation Lock',
    purpose: 'You can’t use a phone that is still tied to someone else’s account.',
    location:
      'Have the owner erase it: Settings > General > Transfer or Reset iPhone > Erase All Content and Settings',
    goodAnswer: 'Setup doesn’t say “iPhone Locked to Owner” or ask for their account.',
  },
};

// Android has no record of repairs, and its Settings paths differ between manufacturers.
const ANDROID_TEXTS: Partial<Record<LookupId, LookupText>> = {
  batteryCapacity: {
    ...IOS_TEXTS.batteryCapacity,
    location: 'Search Settings for “battery health”. Not every phone shows it.',
    goodAnswer: 'Capacity is 80% or more, or the status is normal or good.',
  },
  carrierLock: {
    ...IOS_TEXTS.carrierLock,
    title: 'SIM lock',
    location: 'Put in a SIM from a different network.',
    goodAnswer: 'It connects without asking for a network unlock code.',
  },
  deviceManagement: {
    ...IOS_TEXTS.deviceManagement,
    title: 'Work profile',
    location: 'Settings > Passwords and accounts, or search Settings for “work”',
    goodAnswer: 'There is no Work tab, and nothing says the phone belongs to an organisation.',
  },
  biometrics: {
    ...IOS_TEXTS.biometrics,
    title: 'Fingerprint or face',
    location: 'Settings > Security & privacy > Device unlock, or search Settings for “fingerprint”',
  },
  earpiece: IOS_TEXTS.earpiece,
  sideButtons: { ...IOS_TEXTS.sideButtons, location: 'Try the power button and any others.' },
  bodyDamage: IOS_TEXTS.bodyDamage,
  imei: { ...IOS_TEXTS.imei, location: 'Settings > About phone, or dial *#06#' },
  accountLock: {
    ...IOS_TEXTS.accountLock,
    title: 'Account lock',
    location:
      'Have the owner remove their accounts, then erase it: search Settings for “factory reset”.',
    goodAnswer: 'Setup doesn’t ask for the previous owner’s account or screen lock.',
  },
};

function createLookups(textById: Partial<Record<LookupId, LookupText>>): Lookup[] {
  return LOOKUP_IDS.flatMap((id) => {
    const text = textById[id];
    return text ? { kind: 'lookup', id, icon: ICONS[id], ...text } : [];
  });
}

export const LOOKUPS: Record<PhonePlatform, Lookup[]> = {
  ios: createLookups(IOS_TEXTS),
  android: createLookups(ANDROID_TEXTS),
};
