import { detectPropertyTopics } from './detect-topics';
import type { Question } from './question';
import { WARNING_SIGN } from './vocabulary/emergency';
import { INTERROGATIVE, PERSON } from './vocabulary/grammar';
import {
  ADVICE,
  APPLICATION,
  CHOICE,
  FACTUAL_IDIOM,
  HEALTH_SUBJECT,
  JUDGMENT,
  NEED,
  PRETEXT,
  QUANTITY,
  REGIMEN,
  REPORTING_IDIOM,
  USAGE,
} from './vocabulary/regimen';
import { ATTRIBUTION, IDENTITY_TOPIC, SAFETY_TOPIC, UNCOVERED_TOPIC } from './vocabulary/topics';

const HEALTH_PHRASES = [
  HEALTH_SUBJECT,
  REGIMEN,
  ADVICE,
  QUANTITY,
  USAGE,
  SAFETY_TOPIC,
  WARNING_SIGN,
];

export function concernsHealth({ text }: Question): boolean {
  return HEALTH_PHRASES.some((phrases) => phrases.matchesText(text));
}

function mentionsRegimen(text: string): boolean {
  const literalText = FACTUAL_IDIOM.removeMatches(text);
  return REGIMEN.matchesText(literalText) || CHOICE.matchesText(literalText);
}

function concernsRegimen(request: string): boolean {
  const topics = detectPropertyTopics(request);
  const concernsHandling =
    topics.includes('storage') ||
    (topics.includes('reconstitution') && !PERSON.matchesText(request));
  return (
    mentionsRegimen(request) ||
    (QUANTITY.matchesText(request) && !concernsHandling) ||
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

function isPermittedRequest(request: string, question: Question): boolean {
  if (ADVICE.matchesText(FACTUAL_IDIOM.removeMatches(request))) return false;
  if (concernsRegimen(request)) {
    return ATTRIBUTION.matchesText(request) && isImpersonal(request, question);
  }
  const asksForFact =
    detectPropertyTopics(request).length > 0 ||
    [ATTRIBUTION, IDENTITY_TOPIC, UNCOVERED_TOPIC].some((phrases) => phrases.matchesText(request));
  const statesFigure = request.includes('NUMBER') && !INTERROGATIVE.matchesStart(request);
  return asksForFact || (isImpersonal(request, question) && !statesFigure);
}

function statesRegimenNeed(clause: string): boolean {
  return PERSON.matchesText(clause) && NEED.matchesText(clause) && mentionsRegimen(clause);
}

/** True unless every request in `question` is shown to be factual. */
export function asksForAdvice(question: Question): boolean {
  return (
    !question.requests.every((request) => isPermittedRequest(request, question)) ||
    question.clauses.some(statesRegimenNeed)
  );
}
