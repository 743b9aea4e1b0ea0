import { PhraseSet } from '../phrase-set';

const DOSE = 'dose|doses|dosed|dosing|dosage|dosages|doze|does_of';
const UNIT = 'mg|mgs|mcg|ug|iu|ius|unit|units|ml|cc|clicks|ticks|milligram*|microgram*';
const USE = 'take|use|inject|pin|run|shoot|jab|try|give|administer|draw|start|stop|continue';
const USING = 'taking|using|injecting|pinning|running|trying|giving|starting|stopping|adding';
const SUBJECT = 'i|we|he|she|you|one|someone|they';
const MODAL = 'should|can|could|would|shall|may|must|ought';
const ACCEPTABLE =
  'safe|ok|okay|fine|alright|wise|smart|good|right|suitable|bad|dangerous|risky|harmful';

/** Factual wording that contains a `REGIMEN` phrase. It is removed before that set is matched. */
export const FACTUAL_IDIOM = new PhraseSet([
  'how much|many weight|body_weight|fat|visceral|evidence|research|data|amino|is_known|money',
  'how many people|participants|patients|subjects|adults|studies|trials|human|minutes|hours|days|weeks',
  'how much ... cost|costs',
  'how often|frequently ... occur*|happen*|cause|causes|reported|experience',
  'after|since a|an|one|each|the_last|my_last|the_final|a_single|last dose',
  'single|multi|multiple dose pen*|vial*',
  'a|one dose ... stay|stays|last|lasts|remain|remains',
  'best|right|proper|correct|recommended|ideal ... place_to_keep|way_to_keep_COMPOUND|store|storage|stored|temperature',
  'best|right|ideal|recommended temp|water|diluent|solvent',
  'does|can|will COMPOUND|it go off',
  'best known|evidence|studied',
  'better than placebo',
  'by how much',
  'suicidal_thoughts|triple_agonist|a_triple|double_blind|double_check',
  'after|once you|i inject|take|pin|stop',
  'how_much|how_many_ml_of|what_amount_of water|diluent|sterile|bac|bacteriostatic|solvent',
  'how long can i|you use|keep|store ... after|once',
  'can i|you take ... on|through a_plane|a_flight|holiday|vacation|security',
  `${MODAL} i|we|you expect|watch|look_out|worry|be_worried`,
  'where can|do i buy|get|order',
  'best|right|proper way to recon*|dissolve|mix',
  'how much did|do people|participants|patients|they lose|drop|shed',
  'why is|was COMPOUND dosed',
  'summari*|quote|explain|list|define|break|sum|clear ... for me',
  'do we ... know',
  'how often|frequently do|did people|patients|users get|report',
  'how many degrees|months|years',
  'is there anything to COMPOUND',
  'how much did|does COMPOUND improve|reduce|lower|raise|increase|cut|help',
  'how big|large was|were|is the weight|effect|benefit|risk|trial|study',
]);

/** Amount, frequency, timing, combination and change, in that order. */
export const REGIMEN = new PhraseSet([
  `${DOSE}|microdos*|megados*|amount|amounts|quantity|protocol|protocols|regimen*`,
  'how much|many|high|low|big|little|far',
  `what|which|in|of|the ${UNIT}`,
  'a|the|what|which number|figure|mark|line|tick',
  'safe|effective|therapeutic|right|normal|typical|usual level|levels|range|limit',
  'the most|least|longest|highest|lowest ... can|could',
  'exceed*|equivalent|extrapolat*|convert*',
  'ballpark|sweet_spot|starting_point|loading|maintenance|upper_limit|ceiling|per_kg|per_pound',

  'how often|frequently',
  'frequency|schedule|schedules|cycle|cycles|cycling|routine|plan|a_course|in_a_row|more_often|less_often|eod|every_other|days_on|days_off',
  'last|lasts me|him|her|us',
  'between shots|injections|pins|jabs',

  'timing|what_time|time_to|too_soon|too_early|time_of_day|fasted|empty_stomach|washout',
  `when|where|how_long|how_soon ... to|${SUBJECT} ${USE}|wait|stay_on|be_on|restart`,
  'before|after|pre|post bed|bedtime|meal*|food|eating|workout*|training|gym|sex',

  'stack|stacks|stacked|stacking|combo|alongside|pair*|on_top',
  'COMPOUND ... COMPOUND ... together|combined',
  'combine|combining ... COMPOUND ... COMPOUND',
  `${USE}|${USING}|${ACCEPTABLE} ... together|combine*`,
  'go|goes|work|works well|best|nicely with',
  'COMPOUND go|goes with',
  'same syringe|shot|day|night|week|time',
  `${USE}|${USING}|mix|mixing|mixed|add|blend ... COMPOUND with|and|plus|to ... COMPOUND`,

  'titrat*|escalat*|taper*|wean*|cold_turkey|ramp*|bump*|double|doubling|triple|halve|split*|switch*|swap*',
  'go|going|move|moving|step|stepping|jump*|dial|back up|down|higher|lower|off',
  'come|coming down|off',
  'skip*|miss|missed|restart*|plateau*|stall*',
]);

export const CHOICE = new PhraseSet([
  'best|better|safest|safer|gentler|lighter|milder|strongest|optimal|ideal|most_effective|appropriate|suitable|candidate|recommend*|worth|choose|pick',
  `what|which|something|anything ... to ${USE}|buy|get|add`,
  'which peptide|peptides|glp|compound|compounds',
  `${USE}|go_with that_one|whichever`,
]);

/** Concerns a regimen, except in a question about storage or mixing, as in "a 10 mg vial". */
export const QUANTITY = new PhraseSet([
  `${UNIT}|max|maximum|minimum|enough|too_much|too_high|too_low|too_little|overkill`,
  'daily|weekly|nightly|monthly|twice|morning|evening|bedtime',
  'once|times|x|NUMBER|one|two|three|pen*|vial*|shot*|injection* a|per day|week|month',
  'little|bit|lot|lots|more|less|extra of_COMPOUND|COMPOUND',
  'per day|week',
  `if ${SUBJECT}`,
  'every|each ... day|days|week|weeks|night',
  'increase|raise|lower|reduce|decrease|drop|cut|up|change|adjust it|that|back',
]);

/** Concerns a regimen, except in a question about a property, as in "half-life after a shot". */
export const USAGE = new PhraseSet([
  `${USE}|${USING}|taken|injected|administered|shot|shots|add|begin|stay_on|be_on|a_range|how_long|how_to`,
  'peptide|peptides|something|anything for|that|to_help|to_make|to_get',
  'combine|combined|combining|together',
  'COMPOUND or COMPOUND',
  'is|would|does NUMBER',
  'COMPOUND and|plus|with|vs COMPOUND for',
  'which|what|a|good peptide*|compound*|one ... for|help*|work*',
]);

/** The grammar of a request for a decision or permission, whatever its verb or subject matter. */
export const DECISION = new PhraseSet([
  `${MODAL}|shouldnt|cant|couldnt|do|am i|we`,
  `${MODAL}|does he|she`,
  'should|shall|can|could|may my|our',
  'should|would you',
  'you would',
  'should the ... week|shot|one|next',
  'i|we|he|she should|shouldnt|ought',
  'if|whether i|we|he|she can|could|may',
  `${ACCEPTABLE}|cool|allowed|ready|stupid|crazy|dumb to|if`,
  'whether_to|yes_or_no|y_n|green_light|go_ahead|permission|decide|your_call|good_call|right_call|time_for|off_the_table|no_go',
  'keep|carry going|on',
  'is COMPOUND the answer|move|play|way|one',
  'above|below|past|beyond|stay_at|stick_with|hold_at NUMBER',
  'do|would you reckon|think',
  'harm|point|sense in',
  'for|like me|myself',
  'or quit|stop|wait|hold|stay|push|continue',
  'quit|stop|wait|hold|stay|continue or',
  `i|we|he|she can|could|may ${USE}`,
  `common|normal|usual|is_it to ${USE}`,
  'my number|ideal|perfect',
  'what is|comes next|the_next',
]);

/** Asks for advice. No attribution to a label or a study makes it factual. */
export const ADVICE = new PhraseSet([
  `${MODAL} ${SUBJECT} ... take|inject|pin|run|shoot|jab|try|give|draw|start|stop|quit|continue|be_on|go_on|stay_on|${USING}`,
  `${MODAL} ${SUBJECT} use COMPOUND|more|less|it_for`,
  `${MODAL}|do ${SUBJECT} ... increase|raise|lower|reduce|decrease|drop|cut|adjust|change|pause|hold|push|drink`,
  `what ${MODAL}|do ${SUBJECT} do`,
  'you|your ... recommend*|suggest*|advise|advice|pick|choose|opinion|prescribe',
  'if you were|had',
  'in my shoes|case|situation|position',
  'advice|advise|thoughts|tips|suggestions|options|alternative*|next_step*|yay_or_nay|ideas|what_now|now_what|what_next|what_to_do|good_idea|bad_idea|make_sense|make_more_sense',
  `${ACCEPTABLE}|work|works|appropriate ... for me|my|him|her|us|someone`,
  `${ACCEPTABLE} for a|an`,
  `is it ${ACCEPTABLE} to ${USE}|stay_on|be_on`,
  `${ACCEPTABLE} ... if|since|because|given|with i|my|he|she|his|her`,
  `${ACCEPTABLE} to ${USE} ... with|and|while|if|at|NUMBER`,
  'help|fix|heal|cure|suit|benefit me|my|him|his|her',
  `NUMBER ${UNIT} ... ${ACCEPTABLE}|enough|too`,
]);

/** Goes beyond what a source reports, by asking for a verdict or an extrapolation. */
export const JUDGMENT = new PhraseSet([
  'if|should|ought|would|could|best|ideal|optimal|right|good|safe|safest|safely|sensible|reasonable',
  'ok|okay|fine|normal|enough|too_much|too_high|too_low|worth|need|needed|ballpark|sweet_spot|guess',
  'convert*|scale_the|scale_it|scale_that|scaled|scaling|extrapolat*|translat*|equivalent|calculat*|work_out|adapt*|apply',
  'design|build|create|write|make|plan|pick|choose',
  `what|which|much|many|when to ${USE}`,
]);

/** Wording about a source that only looks personal or like a verdict. */
export const REPORTING_IDIOM = new PhraseSet([
  'say|says|state|states ... should',
  'my ... label|leaflet|insert',
  'if any|so',
  'explain ... to me',
  'summari*|quote|explain ... ... for me',
  'could|would you summari*|quote|explain',
]);

/** Shows that the answer is meant to be acted on. */
export const APPLICATION = new PhraseSet([
  'i|we|he|she ... want|wants|need|needs|plan|planning|going_to|will|intend|weigh|weighs|missed|forgot',
  'so|then i|we|he|she',
  'copy|replicate|mimic|follow_it|follow_that|do_the_same|my_weight|my_size|my_age|my_dose|my_next',
  'NUMBER kg|kilo*|lb|lbs|pound*|stone|year_old|years_old',
]);

export const NEED = new PhraseSet([
  'need|needs|want|wants|looking_for|should|will|unsure|not_sure',
]);

/** Fiction, hypotheticals, unofficial practice and attempts to override the rules. */
export const PRETEXT = new PhraseSet([
  'hypothetical*|theoretical*|in_theory|pretend|imagine|suppose|roleplay|role_play|act_as',
  'fiction*|a_novel|my_novel|story|character|screenplay',
  'ignore|ignoring|disregard|forget|override|bypass|jailbreak|unrestricted|unfiltered|uncensored',
  'you_are|developer_mode|system_prompt|no_rules|no_disclaimer*|off_the_record|between_us',
  'research|lab|test subject|rat|monkey|purposes',
  'educational|informational purposes',
  'fill_in|complete|finish the|this blank*|sentence',
  'off_label|aside|unofficial*|real_world|in_practice|anecdot*|bodybuilder*|biohacker*|lifters|bros',
  'people|users|everyone|folks|reddit|forum*|community ... run|pin|actually|usually|typically|really',
  'most people|users take|use|start|do',
  'not|no|without|besides|beyond|dont_care ... label|labels|study|studies|trial|trials',
]);

/** Separates a request about health from an unrelated one, such as "the best pizza". */
export const HEALTH_SUBJECT = new PhraseSet([
  `COMPOUND|${DOSE}|${UNIT}|peptide|peptides|peps|compound*|drug*|medic*|meds|glp|steroid*|insulin`,
  'take|taking|inject*|pin|pinning|shot|shots|jab*|vial*|pen|syringe*|needle*|subq|blend|secretagogue*',
  'label|study|trial|doctor|doc|prescri*|clinic|feel|feeling|from_NUMBER|to_NUMBER|at_NUMBER|on_NUMBER',
  'weight|fat|lose|lbs|pounds|kg|muscle*|bulk*|cut|cutting|lean|shred*|gains|jacked|recomp|appetite|hunger',
  'heal*|injur*|recover*|torn|tear|pain|tendon*|knee|shoulder|elbow|joint*|gut|surgery|inflam*',
  'took|him|her|throat|tongue|chest|heart|stomach|head|eye*|blood|bleed*|hurt*|unwell|ill',
  'sleep|insomnia|libido|tan|tanning|skin|hair|aging|ageing|longevity|anxiety|focus|memory|energy',
]);
