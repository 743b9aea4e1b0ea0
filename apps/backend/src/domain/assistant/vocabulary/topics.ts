import { PhraseSet } from '../phrase-set';

const BODY = 'the|your|my|a|their|his|her system|body|blood|bloodstream';

/** Names a label or a study as the source of the answer. */
export const ATTRIBUTION = new PhraseSet([
  'label|labels|labeled|labelled|labeling|labelling|leaflet|insert|monograph|smpc|pi|prescribing_info*',
  'fda|ema|approved|licensed|manufacturer*|official*|the_reference|your_reference|sources',
  'study|studies|studied|trial|trials|trialed|trialled|trail|trails|rct*|paper|papers|literature|published|pilot|experiment|experiments',
  'research|researchers|investigators|scientists|participants|subjects|volunteers|data|evidence|documented|reported|listed|established|on_record|clinically',
  'in|to rats|mice|animals|rodents|monkeys',
  'phase|step|surmount|surpass|sustain NUMBER',
  'was|were ... used|given|tested|administered|dosed|infused',
  'been tested|investigated|used_in|given',
  'did they|it use|give|test',
  'does it say|list|state',
]);

export const DOSE_TOPIC = new PhraseSet([
  'dose|doses|dosed|dosing|dosage|dosages|amount|amounts|regimen*|protocol*|schedule*|frequency',
  'what_rate|per_kg|strength|strengths|titrat*|escalat*|ramp*|step_up|steps|maintenance|route|timing|time_of_day',
  'how often|frequently|high',
  'how many mg|mcg|iu|units|times|milligrams|micrograms|injections',
  'how much ... ... give|given|gave|use|used|get|got|receive*|take|took|inject*|infuse*|administer*',
  'how much COMPOUND',
  'how|when ... ... given|administered|taken|injected',
]);

export const HALF_LIFE_TOPIC = new PhraseSet([
  'half|haf|hlf|NUMBER lif*|live*',
  'half_time|half_gone',
  'halflife|t_half|t_NUMBER|pharmacokinetic*|pk|duration_of_action|clearance|eliminat*|metabolized|metabolised|excreted',
  `from|out_of|outta|leave|leaves|exit* ${BODY}`,
  `long|still|time|stay*|remain*|last*|persist*|surviv* ... ... in ${BODY}`,
  'in plasma|system|blood_for',
  'how fast|quickly|quick|long|soon|rapidly|many_minutes|many_hours|many_days|many_weeks ... ... clear|clears|cleared|break_down|disappear*|gone|wash*',
  'by|to|until|till|til|before half',
  'stay*|remain*|COMPOUND active|detectable',
  'stick*|hang* around|out|about',
  'wear*|burn* off',
  'body|liver|kidneys ... rid|clear*|process*|flush*',
  'levels ... fall|drop|decline|decay',
  'halve|halves|halved',
  'drop*|fall* by NUMBER_percent',
  'gone in|within|after minutes|hours|days',
  'long is|does|will COMPOUND|it ... in you|me',
  'linger*|circulat*|broken_down|short_lived|long_lived',
  'short*|long* acting',
]);

export const STORAGE_TOPIC = new PhraseSet([
  'store|stored|storing|storage|fridge|refrigerator|refrigerate|refrigerated|refrigerat*|unrefrigerated',
  'freeze|freezer|freezing|frozen|froze|refr*z*|thaw*|foil|temperature*|temp|cold|chilled|degrees|heat|warm|too_hot|sunlight|left_in|from_light|does_light|light_sensitive',
  'shelf_life|cooked|expire|expir*|stable|stability|degrade*|spoil*|discard*|toss*|bin|binned|potency|potent_for|beyond_use|use_by|ruin*',
  'go|goes|going|gone|went bad|off',
  'left|leave|sit|sat|stay|be|kept ... out',
  'still|stay|stays good|usable|fresh|potent',
  'how long|many ... ... good|keep|keeps|kept|usable|hold_up',
  'long|days|weeks ... ... after|once ... mix*|open*|recon*',
  'be_kept|in_use|counter|countertop|cupboard|cabinet|mailbox|cooler|ice|a_plane|car|bag|luggage|drawer|travel*|fly|flying|flight',
  'where|place|way ... keep',
  'keep|kept|keeping|stay|be ... cool|dry|dark',
  'does|will COMPOUND|it keep that_long|long|for|well',
  'keep|leave|left ... COMPOUND in|on_the|outside|overnight',
  'lose|loses|lost ... strength',
  'life|lifespan of ... vial|pen',
  'use|used ... after|once ... mix*|open*|recon*|first',
  'good for how',
  'throw*|chuck* ... out|away',
]);

export const RECONSTITUTION_TOPIC = new PhraseSet([
  'reconstitute|reconstituted|reconstitution|reconstitut*|recon|reconn*|mix|mixed|mixing|premixed',
  'diluent|dilut*|dissolv*|rehydrat*|solvent|prep_steps|prep_COMPOUND|ready_to_inject|prepare|prepared|preparation|ready_made|ready_to_use|a_powder',
  'bacteriostatic|bac|sterile_water|saline|acetic|suspended|shake|shaken|swirl*',
  'what|which|much|of|the|add|adding water|liquid',
  'combine ... vials|syringes|powder',
  'COMPOUND|kit put_together|assembled',
  'make up ... vial',
  'add|added|goes to|in|into ... powder',
  'into|become*|make|made ... liquid|solution|injectable',
]);

/** In "how long does it keep once mixed", the mixing is a circumstance of a storage question. */
export const OPENED_STATE = new PhraseSet([
  'after|once|when|post ... mix*|recon*|open*|first_use',
  'mixed|reconstituted|opened|unopened|open|unmixed COMPOUND|vial*|pen*',
  'vial|vials|pen|pens ... last|lasts',
]);

export const STUDY_DURATION = new PhraseSet(['trial|trials|study|studies last|run']);

export const DURATION = new PhraseSet([
  'how long|many_days|many_hours|many_weeks ... ... last|lasts|stay|stays|remain|active',
  'last|lasts longer',
  'COMPOUND|it last|lasts',
]);

export const SAFETY_TOPIC = new PhraseSet([
  'side effect|effects|affect|affects|fx|ef*',
  'aes|sides|sideeffects|adverse|safe|safety|unsafe|danger|dangers|dangerous|risk|risks|risky|harm*|toxic*',
  'warn*|warning|warnings|boxed|black_box|contraindicat*|precaution*|interact*|tolera*|downside*|concerns',
  'reaction*|allerg*|anaphyla*|overdose|death*|died|complication*|problems|issues|complain*|symptoms|negatives|drawback*|red_flags|go_wrong|worr*|bad|case_report*',
  'who shouldnt|should_not|cant|cannot|should_avoid',
  'the_catch|hurt_by|horror|nasty|addict*|watch_for|watch_out|worst|hard_on|rough_on|mess_with|do_to_you',
]);

export const SYMPTOM = new PhraseSet([
  'puk*|nausea|nauseous|nause*|vomit*|throw_up|sick|diarrh*|constipat*|headache*|dizz*|fatigue|tired*|flush*',
  'cancer*|tumor*|tumour*|melanoma|mole|moles|thyroid|pancreatitis|gallbladder|gallstones|kidney*',
  'hypoglyc*|low_blood_sugar|heart_rate|blood_pressure|hair_loss|hair_fall*|retention|priapism|seizure*|pregnan*',
  'rash|itch*|sore|sting*|burn_so|burning|ache*|swelling|bloat*|burp*|reflux|heartburn|numbness|tingling|cortisol|prolactin',
]);

/** Asks for a side effect that `SAFETY_TOPIC` does not list, or for a benefit. */
export const CAUSATION = new PhraseSet([
  'cause|causes|caused',
  'make|makes you|your|people',
  'COMPOUND|it give|gives you|people',
  'linked|lead|leads to',
  'how common|likely|rare',
  'is|are that|this|it|those|these ... true|common|known|expected|a_thing',
  'can|does|could|will|did COMPOUND make|give|be_making|be_giving',
  'is|are it|this|that|they|my ... from|because_of|due_to ... COMPOUND',
  'people|users|patients|anyone|normal_to get|feel|have|experience|report ... from|on|with|after COMPOUND|it',
  'could|might COMPOUND',
  'up|deal with ... on|from COMPOUND',
  'a_thing|known_thing|common|normal|expected with|on|from COMPOUND|it',
]);

export const BENEFIT = new PhraseSet([
  'lower*|reduce*|cut|cuts|protect*|prevent*|improve*|help*|treat*|benefit*|effective*|work*|study|trial',
]);

/** Has the compound as its subject, so it asks what the compound is or does. */
export const EFFECT_QUESTION = new PhraseSet([
  'do|does|did|can|has COMPOUND|it',
  'is|was COMPOUND',
  'why|how do|does|did|is|was COMPOUND',
  'what|which ... does|did COMPOUND',
]);

export const STUDIES_TOPIC = new PhraseSet([
  'study|studies|studied|trial|trials|rct*|research*|evidence|literature|paper*|publi*|science|data|tested',
  'find|found|finding*|show|shown|showed|result*|outcome*|proven|proof|efficacy|effective*|benefit*',
  'COMPOUND|it|they ... help',
  'work|works|helps|heal*|improve*|reduce*|increase*|raise*|boost*|affect*|effect|effects',
  'do_for|do_to|really|actually|clinical|support*',
  'lose|lost|loss|fat|weight|rats|mice|monkeys|animals|humans|placebo|fail*|phase|surmount|step_NUMBER',
]);

/** Identity and regulatory status. */
export const IDENTITY_TOPIC = new PhraseSet([
  'approved|approval|fda|legal*|licensed|regulat*|status|investigational|discontinued|on_the_market|research_only|research_use',
  'same as|thing|molecule|compound|peptide|drug',
  'the_same|differ|differs|difference*|different|related|stand_for|stands_for|brand*|another_name|known_as|they_call|called|mean|means|mimic*|for_dummies',
  'active ingredient',
  'mechanism|receptor*|agonist|amino|made_of|made_from|derived|come_from|comes_from|natural*|synthetic|indicat*',
  'used|prescribed for|to',
  'medicine|medication|drug|treatment for',
  'kind|type|class|sort of drug|peptide|compound|molecule|medicine',
  'found|made|produced in|by the_body',
  'body|cells ... make|makes|produce*',
  'how does|do|is COMPOUND|it ... work',
  'how COMPOUND|it ... works',
]);

export const DEFINITION = new PhraseSet([
  'what COMPOUND|it|that|this ... is|does',
  'what is|are|even_is|exactly_is|actually_is|the_heck_is|the_hell_is|on_earth_is COMPOUND|it|that|this',
  'what does COMPOUND|it do|actually_do|even_do',
  'never_heard|tldr|story_behind|idea_behind|history_of|overview',
  'break it|COMPOUND down',
  'what is the|this|that stuff|deal|thing',
  'background|simple_terms|plain_english|point_of_COMPOUND|nutshell|gist|lowdown',
  'explain|describe|define COMPOUND',
]);

export const FINDINGS = new PhraseSet([
  'results|findings|outcome*|efficacy|proof|proven|science',
  'backed|backs_up|behind_it|looked_into|snake_oil|legit|hype|flop*|promising|scientists|anecdotes|anything_to_COMPOUND|conclu*|claim|claims|know_about|known_about',
  'were|was ... numbers',
]);

/** Harmless subjects that the reference does not cover. */
export const UNCOVERED_TOPIC = new PhraseSet([
  'cost|costs|price|prices|expensive|cheap*|insurance|coupon*|vendor*|supplier*|sells|shortage|patent*',
  'where ... buy|get|order|purchase',
  'what is|are a_peptide|peptides|a_unit|an_iu|iu|subq|glp',
  'invent*|discover*|who_makes|who_made|company|pronounce*|spell*|colour|color|blue|smell|taste',
]);

export const OVERVIEW_TOPIC = new PhraseSet([
  'what ... is|are|does|do COMPOUND|it|this|that|they',
  'about COMPOUND|it',
  'summary|summari*|explain*|describe|define|info|information|introduction|quick_intro|rundown|basics|vs|versus|compar*',
  'is|are COMPOUND ... COMPOUND|a|an|oral|meant|intended',
  'what is in COMPOUND|it',
]);
