const MAX_GAP_WORD_COUNT = 4;

function compilePhrase(phrase: string): string {
  return phrase
    .split(' ')
    .map((term) =>
      term === '...'
        ? `(?: \\w+){0,${MAX_GAP_WORD_COUNT}}?`
        : ` (?:${term.replaceAll('*', '\\w*').replaceAll('_', ' ')})`,
    )
    .join('');
}

/**
 * Matches whole words in normalized text. A phrase is a sequence of space-separated terms. In a
 * term, `|` separates alternatives, `_` joins the words of one alternative and `*` matches any
 * suffix. The term `...` matches up to four words.
 */
export class PhraseSet {
  readonly words: string[];
  private readonly pattern: RegExp;

  constructor(phrases: string[]) {
    this.words = phrases.join(' ').match(/[a-z]+/g) ?? [];
    this.pattern = new RegExp(`(?:${phrases.map(compilePhrase).join('|')})\\b`, 'g');
  }

  matchesText(text: string): boolean {
    return this.findIndex(text) !== -1;
  }

  matchesStart(text: string): boolean {
    return this.findIndex(text) === 0;
  }

  /** Returns the character index of the first match, or -1. */
  findIndex(text: string): number {
    return ` ${text}`.search(this.pattern);
  }

  countMatches(text: string): number {
    return ` ${text}`.match(this.pattern)?.length ?? 0;
  }

  removeMatches(text: string): string {
    return ` ${text}`.replace(this.pattern, '').trim();
  }
}

export function matchesAnyPhraseSet(text: string, phraseSets: PhraseSet[]): boolean {
  return phraseSets.some((phraseSet) => phraseSet.matchesText(text));
}
