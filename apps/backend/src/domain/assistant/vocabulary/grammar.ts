import { PhraseSet } from '../phrase-set';

const AUXILIARY = 'is|are|was|were|am|do|does|did|has|have|can|could|should|would|will|may|must';
const QUESTION_WORD = 'what|how|which|why';

/** Politeness, curiosity, hearsay and disclaimers. Their pronouns apply the question to nobody. */
export const FRAMING = new PhraseSet([
  'hi|hey|hello|yo|bro|please|thanks|thank_you|lol|btw|quick_question|dumb_question|stupid_question|silly_question|out_of_curiosity',
  'can|could|would|will you tell_me_if|tell_me|show_me|give_me|remind_me|help_me_understand|walk_me_through',
  'can|could|would|will you list|describe|cite|share|clarify|look_up|find',
  'tell|show|give|remind|teach|point me',
  'help me understand|with',
  'like i_am five|dumb|stupid',
  'walk|talk me through',
  'do|did you know_if|know|have',
  'i_am|i_was|i_am_just|i_was_just|just curious_if|wondering_if|curious|wondering|interested',
  'i|i_just|i_only|i_am|i_would|i_am_just want|wanted|need|like|love|trying|dying to know_if|know|understand|learn|read|check|find_out',
  'i|i_have|i_keep|i_just|i_was|i_am|i_have_been read|reading|heard|hear|hearing|saw|seen|seeing|wonder',
  'for my|a ... understanding|curiosity|knowledge|essay|paper|notes|class|thesis|article|exam|report',
  'my ... says|said|mentioned|claims|swears|told_me',
  'i_am_not|i_dont|i_do_not|not planning|plan|going|intend|want to|on ... take|taking|use|using|try',
  'should|do i know|need_to_know|be_aware_of',
  'i_am_not|not asking|looking|after ... advice|recommendation*|to_take|should_take|for_me|myself',
]);

export const STATEMENT_OPENER = new PhraseSet([
  'i|my|we|our|he|she|been|currently|started|starting_COMPOUND|new_to|first_time|as_a|as_someone|on_COMPOUND|on_week',
  'so|and|but|ok|well|because|since i|my',
  'just|recently|finally started|got|bought|picked|began|switched|received|ordered|mixed',
]);

/** Starts a question anywhere in a clause, which separates it from context without punctuation. */
export const QUESTION_OPENER = new PhraseSet([
  `${QUESTION_WORD}|whether|according_to|per_the`,
  'know|understand|wondering|wondered|curious the|about|if',
  `when|where|who ${AUXILIARY}|to`,
  `${AUXILIARY} i|we|he|she|it|that|this|there|they|you`,
  'is|does|did|can|should|would|will the|COMPOUND',
]);

/**
 * Marks a question at the start of a clause. Some auxiliaries need a subject, because they also
 * start statements that omit it: "did the whole vial", "can barely breathe".
 */
export const INTERROGATIVE = new PhraseSet([
  `${QUESTION_WORD}|when|where|who|any|is|are|do|does|should|would|will`,
  'can|could|has|was|may COMPOUND|it|that|this',
  `${AUXILIARY} there|they|you|anyone|people`,
]);

/** Opens a request that neither yes nor no can answer. */
export const INFORMATION_REQUEST = new PhraseSet([
  'what|how|why|when|where|who',
  'explain|define|describe|translate|write|about|a_joke',
]);

export const IMPERATIVE = new PhraseSet([
  'put|give|build|make|set|hook|get|find|help|sort|lay|map|work|figure|design|write|rate|check|suggest|need|want',
]);

/** Makes the preceding statement the subject of the question. */
export const BACK_REFERENCE = new PhraseSet([
  'is|are that|this|it|those|these ... true|common|normal|expected|typical|right|correct|a_thing',
]);

export const ANAPHOR = new PhraseSet(['it|its|that|they|both']);

export const PERSON = new PhraseSet([
  'i|me|my|mine|myself|our|he|she|him|his|her|someone|somebody|yourself',
  'guy|guys|dude|girl|friend|buddy|mate|wife|husband|partner|girlfriend|boyfriend|client*',
  'mom|mum|mother|dad|father|brother|sister|son|daughter',
  'a|an ... person|man|woman|male|female|patient|user|teen*|athlete|lifter|runner',
  'beginner*|newbie*|noob*|novice*|first_timer*',
]);

export const COMPOUND_LIST_REQUEST = new PhraseSet([
  'which|what|any ... peptide|peptides|compound|compounds|drug|drugs|medicines',
]);

/** Words that do not distinguish one passage from another. */
export const STOP_WORD = new PhraseSet([
  `COMPOUND|NUMBER|${AUXILIARY}|${QUESTION_WORD}|when|where|who|be|been|there|any|anything|ever`,
  'a|an|the|of|for|in|on|to|with|about|from|at|by|as|and|or|it|its|that|this|you|your|i|my|people',
  'say|says|make|makes|cause|causes|help|helps|get|give|really|actually|happen*|know|known|reference|label',
  'peptide|peptides|compound|compounds|drug|drugs|medicines|studied|tested|researched',
]);
