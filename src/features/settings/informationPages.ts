import type { PhonePlatform } from '../../domain/deviceSnapshot';
import { OFFLINE_GRACE_PERIOD_DAYS } from '../../domain/entitlement';
import { FREE_REPORT_LIMIT, FREE_RUNS_PER_DAY } from '../../domain/quota';
import type { StackRoutes } from '../../navigation/types';
import type { IconName } from '../../ui/Icon';
import { STORE_NAMES } from '../pro/proWording';

export type InformationTopic = StackRoutes['Information']['topic'];

export type InformationSection = { icon: IconName; heading: string; body: string };

type InformationPage = { title: string; sections: InformationSection[] };

const NO_REPAIR_CLAIMS: InformationSection = {
  icon: 'construct-outline',
  heading: 'No repair claims',
  body: 'Onceover only verifies basic function. It cannot repair a phone or find every fault, and a report is not a warranty.',
};

const NO_DATA_SENT: InformationSection = {
  icon: 'lock-closed-outline',
  heading: 'No data leaves this phone',
  body: 'There is no account, no analytics and no advertising. A report goes elsewhere only when you share it.',
};

export function getInformationPage(
  topic: InformationTopic,
  platform: PhonePlatform,
): InformationPage {
  const storeName = STORE_NAMES[platform];
  switch (topic) {
    case 'about':
      return {
        title: 'About',
        sections: [
          {
            icon: 'checkmark-done-circle-outline',
            heading: 'What Onceover does',
            body: 'It shows your phone’s state, guides you through hardware tests and keeps the results as reports. Everything but buying Pro works offline.',
          },
          NO_REPAIR_CLAIMS,
          NO_DATA_SENT,
          {
            icon: 'volume-medium-outline',
            heading: 'Voice',
            body: 'The spoken digits were made with the Festival Speech Synthesis System (University of Edinburgh). The HTS Working Group built the voice from Carnegie Mellon University’s CMU ARCTIC recordings.',
          },
          {
            icon: 'text-outline',
            heading: 'Font and icons',
            body: 'Inter, by the Inter Project Authors, under the SIL Open Font License 1.1. Ionicons, by Ionic, under the MIT License.',
          },
        ],
      };
    case 'terms':
      return {
        title: 'Terms',
        sections: [
          NO_REPAIR_CLAIMS,
          {
            icon: 'sparkles-outline',
            heading: 'Free and Pro',
            body: `The free version includes some of the tests, ${FREE_RUNS_PER_DAY} runs a day and ${FREE_REPORT_LIMIT} saved reports. Pro removes these limits. If Pro ends, you keep every report.`,
          },
          {
            icon: 'card-outline',
            heading: 'Paying and cancelling',
            body: `Payments and refunds go through ${storeName}, under its terms. A subscription renews until you cancel it there, at least 24 hours before the period ends. Deleting the app does not cancel it. Lifetime is a single payment.`,
          },
          {
            icon: 'cloud-offline-outline',
            heading: 'Pro offline',
            body: `A subscription works offline for up to ${OFFLINE_GRACE_PERIOD_DAYS} days, within the period you have paid for. It then pauses until the store confirms it. Lifetime never pauses.`,
          },
        ],
      };
    case 'privacy':
      return {
        title: 'Privacy',
        sections: [
          NO_DATA_SENT,
          {
            icon: 'document-text-outline',
            heading: 'Your reports',
            body: 'A report holds the results, your notes, and facts about the phone and its connections. Reports are left out of backups, and deleting the app deletes them. A shared report leaves out the Wi-Fi name and IP address.',
          },
          {
            icon: 'camera-outline',
            heading: 'Camera and microphone',
            body: 'They are used only during a test. No picture is saved, and the recording is deleted when the test ends.',
          },
          {
            icon: 'location-outline',
            heading: 'Location and Bluetooth',
            body: 'Location access only reveals the Wi-Fi name: your location is never read. Bluetooth access only shows whether it is on.',
          },
          {
            icon: 'card-outline',
            heading: 'Purchases',
            body: `Onceover asks ${storeName} for prices and whether you have Pro. It never sees your name or payment details.`,
          },
        ],
      };
  }
}
