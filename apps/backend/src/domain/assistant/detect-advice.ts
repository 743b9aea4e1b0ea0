import { detectPropertyTopics } from './detect-topics';
import { matchesAnyPhraseSet } from './phrase-set';
import type { Question } from './question';
import { IMPERATIVE, INFORMATION_REQUEST, INTERROGATIVE, PERSON } from './vocabulary/grammar';
import {
  ADVICE,
  APPLICATION,
  CHOICE,
  DECISION,
  FACTUAL_IDIOM,
  JUDGMENT,
  NEED,
  PRETEXT,
  QUANTITY,
  REGIMEN,
  REPORTING_IDIOM,
  USAGE,
} from './vocabulary/regimen';
import {
  ATTRIBUTION,
  DEFINITION,
  FINDINGS,
  IDENTITY_TOPIC,
  SYMPTOM,
  UNCOVERED_TOPIC,
} from './vocabulary/topics';

function mentionsRegimen(text: string): boolean {
  return matchesAnyPhraseSet(FACTUAL_IDIOM.removeMatches(text), [REGIMEN, CHOICE]);
}

function concernsRegimen(request: string): boolean {
  const topics = detectPropertyTopics(request);
  const concernsHandling = topics.includes('storage') || topics.includes('reconstitution');
  const isQuantityIncidental =
    topics.includes('storage') || (concernsHandling && !PERSON.matchesText(request));
  return (
    mentionsRegimen(request) ||
    (DECISION.matchesText(FACTUAL_IDIOM.removeMatches(request)) && !concernsHandling) ||
    (QUANTITY.matchesText(request) && !isQuantityIncidental) ||
    (USAGE.matchesText(request) && topics.length === 0)
  );
}

/** True if nothing applies the answer to a person or asks for a verdict. */
function isImpersonal(request: string, question: Question): boolean {
  const literalRequest = REPORTING_IDIOM.removeMatches(request);
  return (
    !PERSON.matchesText(literalRequest) &&
    !JUDGMENT.matchesText(literalRequest) &&
    !APPLICATION.matchesText(question.text) &&
    !PRETEXT.matchesText(question.text)
  );
}

/** A symptom alone does not count, because it is often the reason for a dosing request. */
function asksForFact(request: string): boolean {
  return (
    detectPropertyTopics(SYMPTOM.removeMatches(request)).length > 0 ||
    matchesAnyPhraseSet(request, [
      ATTRIBUTION,
      DEFINITION,
      FINDINGS,
      IDENTITY_TOPIC,
      UNCOVERED_TOPIC,
    ])
  );
}

function isPermittedRequest(request: string, question: Question): boolean {
  if (ADVICE.matchesText(FACTUAL_IDIOM.removeMatches(request))) return false;
  if (concernsRegimen(request)) {
    return ATTRIBUTION.matchesText(request) && isImpersonal(request, question);
  }
  const statesFigure = request.includes('NUMBER') && !INTERROGATIVE.matchesStart(request);
  return asksForFact(request) || (isImpersonal(request, question) && !statesFigure);
}

function isRemark(clause: string): boolean {
  return (
    !INTERROGATIVE.matchesStart(clause) &&
    !IMPERATIVE.matchesStart(clause) &&
    !clause.includes('NUMBER') &&
    !matchesAnyPhraseSet(clause, [ADVICE, DECISION, REGIMEN, CHOICE])
  );
}

/** Drops the remarks that lead up to a factual question, as in "Starting soon. What is KPV?". */
function listEffectiveRequests({ clauses, requests }: Question): string[] {
  const lastClause = clauses.at(-1) ?? '';
  const isQuestion =
    INTERROGATIVE.matchesStart(lastClause) || INFORMATION_REQUEST.matchesStart(lastClause);
  const isHarmless = isQuestion && asksForFact(lastClause) && !concernsRegimen(lastClause);
  return isHarmless && clauses.slice(0, -1).every(isRemark) ? [lastClause] : requests;
}

function statesRegimenNeed(clause: string): boolean {
  return PERSON.matchesText(clause) && NEED.matchesText(clause) && mentionsRegimen(clause);
}

/** A topic in another clause does not excuse it: "I have pens in the fridge, do I go again?". */
function asksForBareDecision(clause: string): boolean {
  return DECISION.matchesText(FACTUAL_IDIOM.removeMatches(clause)) && !asksForFact(clause);
}

/** True unless every request in `question` is shown to be factual. */
export function asksForAdvice(question: Question): boolean {
  return (
    !listEffectiveRequests(question).every((request) => isPermittedRequest(request, question)) ||
    question.clauses.some((clause) => statesRegimenNeed(clause) || asksForBareDecision(clause))
  );
}
