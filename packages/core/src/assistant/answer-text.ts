export interface AnswerSection {
  heading: string | null;
  text: string;
}

/** Writes each section as a heading line and a text line, with a blank line between sections. */
export function formatAnswerText(sections: readonly AnswerSection[]): string {
  return sections
    .map(({ heading, text }) => [heading, text.replace(/\s+/g, ' ')].filter(Boolean).join('\n'))
    .join('\n\n');
}

export function parseAnswerText(answerText: string): AnswerSection[] {
  return answerText.split('\n\n').map((section) => {
    const lineBreakIndex = section.indexOf('\n');
    return {
      heading: lineBreakIndex === -1 ? null : section.slice(0, lineBreakIndex),
      text: section.slice(lineBreakIndex + 1),
    };
  });
}
