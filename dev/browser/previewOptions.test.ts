import { parsePreviewOptions } from './previewOptions';

const parseQuery = (query) => parsePreviewOptions(query, ['midLesson', 'veteran']);

describe('parsePreviewOptions', () => {
  it('sets no option for an empty query', () => {
    expect(Object.values(parseQuery('')).filter((value) => value !== null)).toEqual([]);
  });

  it('parses text and number parameters', () => {
    expect(parseQuery('?scenario=veteran&date=2026-10-25&seed=0&fontScale=1.5')).toMatchObject({
      scenario: 'veteran',
      date: '2026-10-25',
      seed: 0,
      fontScale: 1.5,
    });
  });

  it.each([
    ['scenario=expert', 'URL parameter scenario is "expert"; expected midLesson or veteran.'],
    ['date=2026-02-30', 'URL parameter date is "2026-02-30"; expected a date as YYYY-MM-DD.'],
    ['seed=', 'URL parameter seed is ""; expected a non-negative integer.'],
    ['fontScale=200', 'URL parameter fontScale is "200"; expected a number from 0.8 to 4.'],
    ['fontscale=2', 'URL parameter fontscale is unknown'],
  ])('rejects %s', (query, expectedMessage) => {
    expect(() => parseQuery(query)).toThrow(expectedMessage);
  });
});
