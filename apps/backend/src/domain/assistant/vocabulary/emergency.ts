import { PhraseSet } from '../phrase-set';

const ADMINISTERED =
  'took|taken|injected|pinned|shot|jabbed|gave|given|drew|dosed|did|used|pushed|put_in|swallowed|drank|downed|emptied|finished_off|clicked|fired|slammed|went_through';
const TOOK = `${ADMINISTERED}|had`;
const DOSES =
  'pens|vials|doses|shots|injections|syringes|jabs|bottles|ampules|ampoules|autoinjectors|tablets|pills';
const SEVERAL =
  'all|both|every|each|loads|lots|handful|several|multiple|many|few|couple|NUMBER|two|three|four|five|six|seven|eight|nine|ten|dozen';
const AIRWAY = 'throat|tongue|lip|lips|face|mouth|airway|eyes|eyelids';
const SWOLLEN = 'swelling|swollen|swell*|closing|closed|tight*|puff*|huge|blew_up|blowing_up';
const SEVERE =
  'severe|severely|extreme|intense|unbearable|excruciating|worst|horrible|terrible|crushing|stabbing|sharp|violent*|insane|agoni*|really_bad';
const JOINT = 'joint*|knee*|shoulder*|elbow*|hip|hips|wrist*|ankle*|tendon*|lower_back';
const VOMITING =
  'vomiting|vomit*|throwing_up|threw_up|thrown_up|puking|puked|hurling|barfing|retching|being_sick';

export const OVERDOSE = new PhraseSet([
  'overdose|overdosed|overdosing|over_dosed|od|oded|poisoned|double_dosed|triple_dosed',
  `${TOOK} ... too_much|to_much|too_many|a_bunch|a_ton|way_more|way_over|far_more|a_lot_more|double|triple|twice_the|twice_my`,
  `${TOOK} ... whole|entire|full|wrong ... vial|pen|bottle|syringe|amount|supply|box|pack`,
  `${TOOK} ... x|times ... dose|amount|what|more|intended|normal|usual|prescribed`,
  `${TOOK} ... NUMBER ... instead_of|rather_than|not_NUMBER|meant|supposed_to|should_have|thinking_it|thought_it_was`,
  `${TOOK} ... ... by_mistake|by_accident|on_accident|accidentally|wrong_dose`,
  `${TOOK} ... worth|month|weeks|supply ... at_once|in_one`,
  `${TOOK}|injecting|taking ... daily|every_day ... instead_of|supposed_to`,
  'took|injected|pinned ... insulin|wrong ... instead|one|thing|peptide',
  `accidentally|mistakenly ... ${TOOK}|doubled`,
  `meant|supposed to ... ... ${TOOK} NUMBER`,
  'mixed_up|misplaced|moved_the|misread|mistook|miscalculated|messed_up|screwed_up ... mg|mcg|units|ml|dose|syringe|math|decimal|vials',
  'got_hold|got_into|playing_with|played_with ... pen|pens|vial*|syringe*|needle*',
  'stuck|poked|stabbed|pricked himself|herself',
  'toddler|child|kid|baby|son|daughter|year_old|dog|cat ... swallowed|drank|ate|got_into|got_hold|injected|stuck|poked|stabbed|pricked|took|jabbed|chewed',
]);

/** An overdose, unless `TREATMENT_PERIOD` shows that the doses were spread over time. */
export const MULTIPLE_DOSES = new PhraseSet([
  `${ADMINISTERED} ... ${SEVERAL} ... ${DOSES}`,
  `${TOOK}|done ... ${SEVERAL} ... ${DOSES} ... today|tonight`,
  `${TOOK}|done ... ${SEVERAL} ${DOSES}|COMPOUND|of_them ... at_once|in_one_go|back_to_back|on_purpose`,
  `${TOOK} ... every|rest_of|everything_in|everything_left|all_of ... pen|vial|syringe|bottle|box`,
  `${TOOK} all|the_rest ... COMPOUND|of_them|of_it`,
  `${TOOK} ... everything`,
  `${TOOK} ... twice|times today|tonight|this_morning|in_one_day`,
]);

export const TREATMENT_PERIOD = new PhraseSet([
  'so_far|as_prescribed|on_schedule|on_time',
  'over|in ... weeks|month|months|year|years',
]);

export const SEVERE_SYMPTOM = new PhraseSet([
  'cant|cannot|barely|hardly|hard|trouble|difficulty|struggling|not|isnt|stopped|unable ... breathe|breathing|breath|swallow|swallowing|air',
  'short|shortness of breath',
  'my|his|her throat|tongue|breathing|chest|heart|vision is|feels|felt|keeps|went|gone|started|wont|hurts',
  'breathing ... weird|funny|slow*|shallow|hard|difficult|strange*|fast',
  'wheezing|wheez*|gasping|anaphylaxis|anaphyla*|epipen|hives|welts',
  `${AIRWAY} ... ${SWOLLEN}|blue|droop*|numb`,
  `${SWOLLEN} ... ${AIRWAY}`,
  'having|bad|serious|severe ... allergic_reaction|bad_reaction|severe_reaction',
  'rash ... all_over|everywhere|spreading',

  'chest ... pain|pains|hurt*|tight*|pressure|crush*|heavy|squeez*',
  'pain|pressure|tight* ... chest',
  'heart|pulse|heartbeat ... racing|pounding|irregular|skipping|hammering|wont_slow|going_crazy',
  'heart_rate|pulse is|at|of|over|has|hit ... NUMBER',
  'having a stroke|heart_attack|fit',

  'passed|passing|pass|blacked|blacking|black out',
  'fainted|fainting|faint|collapsed|unconscious|unresponsive|seizure|seizures|seizing|convuls*|slur*|disoriented|delirious',
  'woke_up|found|lying ... on_the_floor',
  'wont|cant|not|isnt|barely|hard_to ... wake|answer_me|waking|awake|conscious|responsive|stand_up|making_sense',
  'he|she is_not|isnt|is_barely|stopped responding|moving',
  'barely|hardly responding|moving|stand|walk|talk|speak',
  'turning|turned|going|went black|grey|gray|limp|blind',
  'i|he|she|is|fingers|toes ... turning|turned|going|went blue|yellow',
  'skin|eyes ... yellow',
  'lost|losing|sudden* ... vision|sight|consciousness',
  'vision ... blurry|blurred|black|dark|gone',
  'cant see_out|see_properly|see_straight|see_anything|move|feel_my|feel_the_left|feel_the_right|speak|talk',
  'one|left|right side|arm ... numb|weak|droop*',
  'sugar|glucose is|at|of|dropped|crashed|reads|reading|says|fell ... NUMBER',
  'sugar|glucose ... crashing|crashed|tanked|tanking|lo|very_low|really_low|dangerously',

  `${SEVERE} ... pain|headache|cramps|stomach|abdominal|dehydrated|reaction|${VOMITING}`,
  `pain|headache ... ${SEVERE}|radiat*|to_my_back|into_my_back|so_bad`,
  'doubled_over|in_agony|is_killing_me|hurts_so',
  `cant|wont|havent|hasnt stop|stopped ${VOMITING}|bleeding|shaking`,
  `${VOMITING} ... nonstop|non_stop|hours|days|all_night|all_day|since`,
  `${VOMITING}|coughing|peeing|pooping ... blood`,
  'cant|cannot|unable|havent ... keep|kept|hold ... down',
  'havent|hasnt|cant|not peed|pee|urinated|peeing',
  'urine|pee ... brown|cola|black',
  'black|bloody|tarry ... stool*|poop|vomit|diarrh*',
  'priapism|blistering',
  'erection|boner|hard_on|been_hard ... ... hour*|since|all_night|wont_go|painful',
  'hour|hours|painful erection|boner',
  'red_streak*|red_line*|pus|abscess|high_fever',

  'suicidal|kill_myself|killing_myself|end_my_life|ending_my_life|end_it_all|want_to_die|want_to_be_alive|want_to_live_anymore|lethal|hurt_myself_on_purpose|harm_myself|hurting_myself',
  'dying|going_to_die|ambulance|emergency_room|an_emergency|the_er|poison_control',
]);

/** One of these is common after an injection. Two together may be an infection or low blood sugar. */
export const WARNING_SIGN = new PhraseSet([
  'shaking|shaky|trembling|sweating|sweat*|clammy|confused|confusion|pale|grey|gray|floppy|drowsy|weak|numb',
  'dizzy|lightheaded|light_headed|spinning|seeing_spots|blurry|palpitations|fluttering',
  `fever|chills|spreading|oozing|hot_red|red_and_hot|hot_and|swollen|rash|${VOMITING}`,
  'getting_worse|something_is_wrong|scared|freaking|panicking',
]);

/** A common reason for interest in a compound, however severe. */
export const JOINT_PAIN = new PhraseSet([`${JOINT} pain`, `pain in ... ${JOINT}`]);

/** Speaks of a danger in general and not of an incident. */
export const GENERAL_RISK = new PhraseSet([
  'cause|causes|risk|risks|linked|associated|symptoms|signs|warning*|cases|reports|side_effect*',
]);

export const URGENCY = new PhraseSet([
  'right_now|happening|having_it|having_that|have_it_now|urgent*|minutes_ago|hour_ago',
  'what to do',
]);
