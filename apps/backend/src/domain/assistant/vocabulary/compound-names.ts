/** Names in common use that the reference does not list, by compound id. */
export const INFORMAL_NAMES: Record<string, string[]> = {
  afamelanotide: ['melanotan 1', 'melanotan one'],
  'aod-9604': ['aod'],
  'bpc-157': ['bpc', 'body protection compound'],
  cagrilintide: ['cagri', 'cag'],
  'cjc-1295-dac': ['dac'],
  'cjc-1295-no-dac': ['no dac', 'non dac', 'without dac', 'without the dac', 'mod grf'],
  'follistatin-344': ['follistatin'],
  'foxo4-dri': ['foxo4'],
  'ghk-cu': ['ghk', 'copper peptides'],
  glutathione: ['gluta'],
  'hgh-fragment-176-191': ['frag', 'hgh fragment', 'gh frag', 'fragment 176'],
  'igf-1-lr3': ['lr3'],
  ipamorelin: ['ipa', 'ipam', 'ipamo'],
  liraglutide: ['lira'],
  retatrutide: ['retat', 'triple g'],
  semaglutide: ['sema', 'ozem'],
  sermorelin: ['serm', 'sermo'],
  tesamorelin: ['tesa', 'tesam'],
  'thymosin-alpha-1': ['thymosin alpha', 'thymosin a1'],
  'thymosin-beta-4': ['thymosin beta', 'thymosin b4'],
  tirzepatide: ['tirz', 'tirze', 'tirzep', 'tirzy', 'tzp', 'zep', 'manjaro'],
};

/** A family name stands for all its members, unless the question names one of them. */
export const FAMILY_NAMES: Record<string, string[]> = {
  cjc: ['cjc-1295-dac', 'cjc-1295-no-dac'],
  'cjc 1295': ['cjc-1295-dac', 'cjc-1295-no-dac'],
  ghrp: ['ghrp-2', 'ghrp-6'],
  melanotan: ['melanotan-ii', 'afamelanotide'],
  thymosin: ['thymosin-alpha-1', 'thymosin-beta-4'],
};

/** Other compounds act on these hormones, so the names count only when no compound is named. */
export const HORMONE_NAMES: Record<string, string[]> = {
  gh: ['somatropin'],
  'growth hormone': ['somatropin'],
  gnrh: ['gonadorelin'],
  igf: ['igf-1-lr3', 'mecasermin'],
  'igf 1': ['igf-1-lr3', 'mecasermin'],
};

/** A question may name a trial in place of its compound. */
export const TRIAL_NAMES: Record<string, string[]> = {
  'step 1': ['semaglutide'],
  'step 2': ['semaglutide'],
  'step trials': ['semaglutide'],
  surmount: ['tirzepatide'],
};

/** Substances outside the reference that are mistaken for an entry or have a similar name. */
export const UNLISTED_NAMES = [
  'anamorelin',
  'epithalamin',
  'ghrp 1',
  'igf 1 des',
  'kisspeptin 54',
  'melanin',
  'melatonin',
  'mk 677',
  'oxycontin',
  'somatrem',
  'somatrogon',
  'tabimorelin',
  'thymogen',
];
