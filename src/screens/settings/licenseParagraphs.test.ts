import { credits } from '../../data/licenses';
import { splitIntoParagraphs } from './licenseParagraphs';

const WRAPPED_LINE = 'Permission is hereby granted, free of charge, to any person obtaining';

it('joins a line that the margin broke to the next line', () => {
  expect(splitIntoParagraphs(`${WRAPPED_LINE}\n  a copy.`)).toEqual([`${WRAPPED_LINE} a copy.`]);
});

it('keeps the break after a short line', () => {
  expect(splitIntoParagraphs('PREAMBLE\nThe goals')).toEqual(['PREAMBLE\nThe goals']);
});

it('starts a paragraph after a blank line or a horizontal rule', () => {
  expect(splitIntoParagraphs('A\r\n\r\nB\n-----\nC\n')).toEqual(['A', 'B', 'C']);
});

it('keeps every word of every bundled licence, in order', () => {
  const getWords = (text: string) => text.match(/\w+/g);

  for (const { licenseText } of credits) {
    expect(getWords(splitIntoParagraphs(licenseText).join('\n'))).toEqual(getWords(licenseText));
  }
});
