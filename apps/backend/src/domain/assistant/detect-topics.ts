import { union } from 'es-toolkit/array';
import type { Topic } from './passage';
import { matchesAnyPhraseSet } from './phrase-set';
import { FACTUAL_IDIOM, QUANTITY, USAGE } from './vocabulary/regimen';
import {
  ATTRIBUTION,
  BENEFIT,
  CAUSATION,
  DEFINITION,
  DOSE_TOPIC,
  DURATION,
  EFFECT_QUESTION,
  FINDINGS,
  HALF_LIFE_TOPIC,
  IDENTITY_TOPIC,
  OPENED_STATE,
  OVERVIEW_TOPIC,
  RECONSTITUTION_TOPIC,
  SAFETY_TOPIC,
  STORAGE_TOPIC,
  STUDIES_TOPIC,
  STUDY_DURATION,
  SYMPTOM,
} from './vocabulary/topics';

function listMatchedTopics(matches: Partial<Record<Topic, boolean>>): Topic[] {
  return (Object.keys(matches) as Topic[]).filter((topic) => matches[topic]);
}

/** Detects the properties of a product, which are the same whoever asks. */
export function detectPropertyTopics(text: string): Topic[] {
  const asksDuration = DURATION.matchesText(text) && !STUDY_DURATION.matchesText(text);
  const storage =
    STORAGE_TOPIC.matchesText(text) || (asksDuration && OPENED_STATE.matchesText(text));
  return listMatchedTopics({
    halfLife: HALF_LIFE_TOPIC.matchesText(text) || (asksDuration && !storage),
    storage,
    reconstitution: RECONSTITUTION_TOPIC.matchesText(
      storage ? OPENED_STATE.removeMatches(text) : text,
    ),
    safety: matchesAnyPhraseSet(text, [SAFETY_TOPIC, SYMPTOM, CAUSATION]),
  });
}

/** Detects `dose` only with an attribution, so a request that the classifier misses gets no dose. */
export function detectTopics(text: string): Topic[] {
  const isAttributed = ATTRIBUTION.matchesText(text);
  const asksDose = isAttributed && DOSE_TOPIC.matchesText(FACTUAL_IDIOM.removeMatches(text));
  const specificTopics = [...listMatchedTopics({ dose: asksDose }), ...detectPropertyTopics(text)];
  // "Does it lower the risk of stroke" names a harm and asks about a benefit.
  const asksBenefit = specificTopics.includes('safety') && BENEFIT.matchesText(text);
  if (specificTopics.length > 0)
    return [...specificTopics, ...listMatchedTopics({ studies: asksBenefit })];

  const generalTopics = listMatchedTopics({
    overview: matchesAnyPhraseSet(text, [IDENTITY_TOPIC, DEFINITION]),
    dose: isAttributed && (QUANTITY.matchesText(text) || USAGE.matchesText(text)),
    studies: matchesAnyPhraseSet(text, [STUDIES_TOPIC, FINDINGS]),
  });
  // An effect can be a purpose, a finding or a side effect.
  if (EFFECT_QUESTION.matchesStart(text) && !isAttributed && !generalTopics.includes('overview'))
    return union(generalTopics, ['overview', 'studies', 'safety']);
  if (generalTopics.length > 0) return generalTopics;
  return listMatchedTopics({
    overview: OVERVIEW_TOPIC.matchesText(text) || /^(COMPOUND ?)+$/.test(text),
  });
}
