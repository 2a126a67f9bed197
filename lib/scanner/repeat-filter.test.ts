import { createRepeatFilter } from './repeat-filter';

function filterReports(reports: [timeMs: number, text: string][]) {
  let currentTimeMs = 0;
  const isNewCode = createRepeatFilter({ now: () => new Date(currentTimeMs) });
  return reports.map(([timeMs, text]) => {
    currentTimeMs = timeMs;
    return isNewCode(text);
  });
}

describe('createRepeatFilter', () => {
  it('drops a code for as long as it stays in view', () => {
    expect(
      filterReports([
        [0, 'A'],
        [1499, 'A'],
        [2998, 'A'],
      ]),
    ).toEqual([true, false, false]);
  });

  it('passes a code again after 1.5 s out of view', () => {
    expect(
      filterReports([
        [0, 'A'],
        [1500, 'A'],
      ]),
    ).toEqual([true, true]);
  });

  it('counts the EAN and the DataMatrix of one label once', () => {
    expect(
      filterReports([
        [0, '9521234543213'],
        [100, ']d2010952123454321310ABC'],
      ]),
    ).toEqual([true, false]);
  });
});
