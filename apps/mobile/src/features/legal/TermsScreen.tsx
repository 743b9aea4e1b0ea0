import type { ReactElement } from 'react';
import { DISCLAIMER_PARAGRAPHS } from '../../parts/disclaimer-text';
import { LegalPage, type LegalSection } from './LegalPage';

const SECTIONS: LegalSection[] = [
  {
    title: 'Using Drawline',
    clauses: [
      { title: 'Not medical advice', text: DISCLAIMER_PARAGRAPHS.join('\n\n') },
      {
        title: 'No guarantee',
        text: 'The reference and the assistant can be incomplete or wrong, and your phone can delay or drop a reminder. Drawline is provided as it is, as far as the law allows.',
      },
    ],
  },
  {
    title: 'Premium',
    clauses: [
      {
        title: 'Renewal',
        text: 'Weekly, monthly and annual plans renew at the price your store shows, unless you cancel at least 24 hours before the period ends. The same deadline applies to a free trial. Lifetime is paid once.',
      },
      {
        title: 'Cancelling and refunds',
        text: 'Both go through your store account. Deleting your data or the app does not cancel a plan.',
      },
      {
        title: 'When a plan ends',
        text: 'The free limits apply again. Nothing is deleted, and you can still export every record.',
      },
    ],
  },
];

export function TermsScreen(): ReactElement {
  return (
    <LegalPage
      title="Terms"
      summary="Drawline does the arithmetic and keeps your records. What you take is between you and your clinician."
      sections={SECTIONS}
    />
  );
}
