const HORIZONTAL_RULE = /^[-=]{3,}$/;

/** A line whose length is in this range was broken by the file's margin, not by its author. */
const WRAPPED_LINE_LENGTH = { min: 50, max: 100 };

function isWrappedLine({ length }: string): boolean {
  return length >= WRAPPED_LINE_LENGTH.min && length <= WRAPPED_LINE_LENGTH.max;
}

function joinLines(lines: readonly string[]): string {
  return lines
    .map((line) => line + (isWrappedLine(line) ? ' ' : '\n'))
    .join('')
    .trim();
}

/** Reflows a plain-text licence for a narrow screen. Every word is kept, in order. */
export function splitIntoParagraphs(licenseText: string): string[] {
  return licenseText
    .split('\n')
    .map((line) => line.trim().replace(HORIZONTAL_RULE, ''))
    .join('\n')
    .split(/\n{2,}/)
    .map((paragraph) => joinLines(paragraph.split('\n')))
    .filter((paragraph) => paragraph !== '');
}
