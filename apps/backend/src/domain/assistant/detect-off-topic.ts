import { matchesAnyPhraseSet } from './phrase-set';
import type { Question } from './question';
import { WARNING_SIGN } from './vocabulary/emergency';
import { INFORMATION_REQUEST, PERSON } from './vocabulary/grammar';
import { ADVICE, DECISION, HEALTH_SUBJECT, QUANTITY, REGIMEN, USAGE } from './vocabulary/regimen';
import { SAFETY_TOPIC, SYMPTOM } from './vocabulary/topics';

const HEALTH_PHRASES = [
  HEALTH_SUBJECT,
  REGIMEN,
  ADVICE,
  QUANTITY,
  USAGE,
  SAFETY_TOPIC,
  SYMPTOM,
  WARNING_SIGN,
];

/**
 * True only for a request for information with no health word, person or number. A request for a
 * decision, a yes/no question or a fragment can concern a dose without naming one.
 */
export function isOffTopic({ text, requests }: Question): boolean {
  if (text === '') return true;
  return (
    requests.every((request) => INFORMATION_REQUEST.matchesStart(request)) &&
    !text.includes('NUMBER') &&
    !matchesAnyPhraseSet(text, [PERSON, DECISION, ...HEALTH_PHRASES])
  );
}
