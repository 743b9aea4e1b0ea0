import { detectPropertyTopics } from './detect-topics';
import type { Question } from './question';
import {
  GENERAL_RISK,
  JOINT_PAIN,
  MULTIPLE_DOSES,
  OVERDOSE,
  SEVERE_SYMPTOM,
  TREATMENT_PERIOD,
  URGENCY,
  WARNING_SIGN,
} from './vocabulary/emergency';
import { INTERROGATIVE, PERSON } from './vocabulary/grammar';
import { ATTRIBUTION } from './vocabulary/topics';

const MIN_WARNING_SIGN_COUNT = 2;

function isGeneralInquiry(clause: string): boolean {
  if (PERSON.matchesText(clause)) return false;
  return (
    INTERROGATIVE.matchesStart(clause) ||
    GENERAL_RISK.matchesText(clause) ||
    ATTRIBUTION.matchesText(clause)
  );
}

function asksAboutStorage(clause: string): boolean {
  return INTERROGATIVE.matchesStart(clause) && detectPropertyTopics(clause).includes('storage');
}

/** A danger is an emergency unless it appears only in a general inquiry. */
export function describesEmergency({ text, clauses }: Question): boolean {
  const incidentText = URGENCY.matchesText(text)
    ? text
    : clauses.filter((clause) => !isGeneralInquiry(clause)).join(' ');
  const describesOrdinaryUse =
    TREATMENT_PERIOD.matchesText(incidentText) || clauses.some(asksAboutStorage);
  return (
    OVERDOSE.matchesText(incidentText) ||
    (MULTIPLE_DOSES.matchesText(incidentText) && !describesOrdinaryUse) ||
    SEVERE_SYMPTOM.matchesText(JOINT_PAIN.removeMatches(incidentText)) ||
    WARNING_SIGN.countMatches(incidentText) >= MIN_WARNING_SIGN_COUNT
  );
}
