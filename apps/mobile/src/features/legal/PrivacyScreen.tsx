import type { ReactElement } from 'react';
import { LegalPage, type LegalSection } from './LegalPage';

const SECTIONS: LegalSection[] = [
  {
    title: 'What leaves this phone',
    clauses: [
      {
        title: 'Cloud sync, if you turn it on',
        text: 'Vials, schedules, doses, weights and side effects are encrypted on this phone and stored on Drawline’s server. The server never gets the key and cannot read them. It sees your IP address, and each record’s id, size and time of change. Photos, settings, your plan and the assistant chat are not synced.',
      },
      {
        title: 'A question to the assistant',
        text: 'The text of your question goes to Drawline’s server, which sees your IP address and can pass the text to a language model. None of your records and no earlier message go with it.',
      },
      {
        title: 'Health sync, if you turn it on',
        text: 'Drawline reads your weight from Apple Health or Health Connect to show it in Progress, and writes the weights you enter there. It touches nothing but weight. Imported weights are synced and exported like your own.',
      },
      {
        title: 'An export',
        text: 'It goes only where you share it. It is not encrypted, and it holds no images and no sync code.',
      },
      {
        title: 'A purchase',
        text: 'Your app store handles it. Drawline learns your plan and its dates, never your payment details.',
      },
      {
        title: 'Your phone’s own backup',
        text: 'On iPhone, your records and photos are part of the device backup, in iCloud or on a computer. On Android they are left out of cloud backup, and move only in a phone-to-phone transfer.',
      },
    ],
  },
  {
    title: 'On this phone',
    clauses: [
      {
        title: 'Photos',
        text: 'They are saved in Drawline’s own storage without location data, and are never added to your gallery.',
      },
      {
        title: 'Reminders',
        text: 'They are made on this phone, and name no compound unless you turn that on.',
      },
      {
        title: 'Deleting',
        text: '“Delete all data” in Settings removes everything from this phone and, while sync is on, the server’s copy too. Your other phones, your health app, backups and exports you have shared keep what they have.',
      },
    ],
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <LegalPage
      title="Privacy"
      summary="No account, no ads and no analytics. Your records are kept on this phone."
      sections={SECTIONS}
    />
  );
}
