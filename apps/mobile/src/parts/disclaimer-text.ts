export const DISCLAIMER_PARAGRAPHS = [
  'Drawline is for education and personal tracking by adults. It is not medical advice, and it never recommends a compound or a dose.',
  'Many listed compounds are for research use only and are not approved for use in people.',
  'Results depend on what you enter. Check them against your vial and syringe, and talk to a clinician before you inject anything.',
];
