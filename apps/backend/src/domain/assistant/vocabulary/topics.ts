import { PhraseSet } from '../phrase-set';

const BODY = 'the|your|my|a|their|his|her system|body|blood|bloodstream';

/** Names a label or a study as the source of the answer. */
export const ATTRIBUTION = new PhraseSet([
  'label|labels|labeled|labelled|labeling|labelling|leaflet|insert|monograph|smpc|pi|prescribing_info*',
  'fda|ema|approved|licensed|manufacturer*|official*|the_reference|your_reference|sources',
  'study|studies|studied|trial|trials|trail|trails|rct*|paper|papers|literature|published|pilot|experiment|experiments',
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
  'what_rate|strength|strengths|titrat*|escalat*|ramp*|step_up|steps|maintenance|route|timing|time_of_day',
  'how often|frequently|high',
  'how many mg|mcg|iu|units|times|milligrams|micrograms|injections',
  'how much ... ... give|given|gave|use|used|get|got|receive*|take|took|inject*|infuse*|administer*',
  'how much COMPOUND',
  'how|when ... ... given|administered|taken|injected',
]);

export const HALF_LIFE_TOPIC = new PhraseSet([
  'half life|lives|live|lif',
  'halflife|t_half|t_NUMBER|pharmacokinetic*|pk|duration_of_action|clearance|eliminat*|metabolized|metabolised|excreted',
  `from|out_of|leave|leaves|exit* ${BODY}`,
  `long|still|time|stay*|remain*|last*|persist*|surviv* ... ... in ${BODY}`,
  'in circulation|plasma|system|blood_for',
  'how fast|quickly|quick|long|soon|rapidly|many_minutes|many_hours|many_days|many_weeks ... ... clear|clears|cleared|break_down|broken_down|wear*_off|gone|wash*',
  'by|to|until|till|til|before half',
  'stay*|remain*|COMPOUND active|detectable',
  'stick*|hang* around',
  'linger*|short_lived|long_lived|long_acting|short_acting|longer_acting',
]);

export const STORAGE_TOPIC = new PhraseSet([
  'store|stored|storing|storage|fridge|refrigerator|refrigerate|refrigerated|refrigerat*|unrefrigerated',
  'freeze|freezer|freezing|frozen|froze|temperature*|temp|cold|chilled|heat|sunlight|from_light|light_sensitive',
  'shelf_life|expire|expir*|stable|stability|degrade*|spoil*|discard*|potency|potent_for|beyond_use',
  'go|goes|gone|went bad|off',
  'left|leave|sit|sat|stay|be|kept ... out',
  'still|stay|stays good|usable|fresh|potent',
  'how long|many ... ... good|keep|keeps|kept|usable',
  'be_kept|in_use|counter|countertop|cupboard|cooler|ice|a_plane|hot_car|travel*',
  'where|place|way ... keep',
  'use|used ... after|once ... mix*|open*|recon*',
  'throw|thrown|toss ... out|away',
]);

export const RECONSTITUTION_TOPIC = new PhraseSet([
  'reconstitute|reconstituted|reconstitution|reconstitut*|recon|mix|mixed|mixing|premixed',
  'diluent|dilut*|dissolv*|solvent|prepare|prepared|preparation|ready_made|ready_to_use|a_powder',
  'bacteriostatic|bac|sterile_water|saline|shake|shaken|swirl*',
  'what|which|much|of|add|adding water|liquid',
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
]);

export const SAFETY_TOPIC = new PhraseSet([
  'side effect|effects|affect|affects|fx',
  'aes|sides|sideeffects|adverse|safe|safety|unsafe|danger|dangers|dangerous|risk|risks|risky|harm*|toxic*',
  'warn*|warning|warnings|boxed|black_box|contraindicat*|precaution*|interact*|tolera*|downside*|concerns',
  'reaction*|allerg*|anaphyla*|overdose|death*|died|complication*|problems|issues|complain*|symptoms|negatives|drawback*|red_flags|go_wrong|worr*|bad|case_report*',
  'who shouldnt|should_not|cant|cannot|should_avoid',
  'nausea|nauseous|nause*|vomit*|throw_up|sick|diarrh*|constipat*|headache*|dizz*|fatigue|tired*|flush*',
  'cancer*|tumor*|tumour*|melanoma|mole|moles|thyroid|pancreatitis|gallbladder|gallstones|kidney*',
  'hypoglyc*|low_blood_sugar|heart_rate|blood_pressure|hair_loss|hair_fall*|retention|priapism|seizure*|pregnan*',
  'rash|itch*|sore|sting*|swelling|bloat*|burp*|reflux|heartburn|numbness|tingling|cortisol|prolactin',
]);

/** Asks for a side effect that `SAFETY_TOPIC` does not list, or for a benefit. */
export const CAUSATION = new PhraseSet([
  'cause|causes|caused',
  'make|makes|give|gives you|your|people',
  'linked|lead|leads to',
  'a_thing|known_thing|common|expected with|on|from COMPOUND|it',
]);

export const BENEFIT = new PhraseSet([
  'lower*|reduce*|protect*|prevent*|improve*|help*|treat*|benefit*|effective*|work*',
]);

export const EFFECT_QUESTION = new PhraseSet(['does|did|can|has COMPOUND|it']);

export const STUDIES_TOPIC = new PhraseSet([
  'study|studies|studied|trial|trials|rct*|research*|evidence|literature|paper*|publi*|science|data|tested',
  'find|found|finding*|show|shown|showed|result*|outcome*|proven|proof|efficacy|effective*|benefit*',
  'COMPOUND|it|they ... help',
  'work|works|helps|heal*|improve*|reduce*|increase*|raise*|boost*|affect*|effect|effects',
  'known|know about',
  'do_for|do_to|really|actually|clinical|support*',
  'lose|lost|loss|legit|hype|claims|fat|weight|rats|mice|monkeys|animals|humans|placebo|fail*|phase|surmount|step_NUMBER',
]);

/** Identity and regulatory status. */
export const IDENTITY_TOPIC = new PhraseSet([
  'approved|approval|fda|legal*|licensed|regulat*|status|investigational|discontinued|on_the_market|research_only|research_use',
  'same as|thing|molecule|compound|peptide|drug',
  'the_same|differ|differs|difference*|different|related|stand_for|stands_for|brand*|another_name|known_as',
  'active ingredient',
  'mechanism|receptor*|agonist|amino|made_of|made_from|derived|come_from|comes_from|indicat*',
  'used|prescribed for|to',
  'medicine|medication|drug|treatment for',
  'kind|type|class|sort of drug|peptide|compound|molecule|medicine',
  'how does|do COMPOUND|it ... work',
  'how COMPOUND|it ... works',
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
  'what COMPOUND|it|that ... is|does',
  'about COMPOUND|it',
  'overview|summary|summari*|explain|describe|define|info|information|intro*|rundown|basics|vs|versus|compar*',
  'is|are COMPOUND ... COMPOUND|a|an|natural*|synthetic|oral|meant|intended',
  'what is in COMPOUND|it',
]);
