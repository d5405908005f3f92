import { buildCsvLocale } from '../../test/csvHelpers';

import { escapeCellText, formatCsv } from './csv';

describe('formatCsv', () => {
  it.each([
    ['en', '\uFEFFLap,Time (s)\r\n1234,30.5'],
    ['ja', '\uFEFFラップ,タイム (秒)\r\n1234,30.5'],
    ['es', '\uFEFFParcial;Tiempo (s)\r\n1234;30,5'],
  ])('writes the dialect that Excel reads in %s', (language, expectedCsv) => {
    const csv = formatCsv(['lap', 'time'], [{ lap: 1234, time: 30.5 }], buildCsvLocale(language));

    expect(csv).toBe(expectedCsv);
  });

  it('leaves an absent value empty', () => {
    const row = { pace: null, swolf: undefined, time: 0 };

    const csv = formatCsv(['pace', 'swolf', 'time'], [row], buildCsvLocale());

    expect(csv.split('\r\n')[1]).toBe(',,0');
  });
});

describe('escapeCellText', () => {
  it.each(['=1+1', '+fins', '-5 s', '@pool', ' =1+1', '\t=1+1', '=1+1\nfins', '＝1+1'])(
    'prefixes the formula %j',
    (text) => {
      expect(escapeCellText(text)).toBe(`'${text}`);
    },
  );

  it.each(['007', '4-8', '3/4', '10:30', '1e5', '80%', '１５００'])(
    'prefixes the number or date %j',
    (text) => {
      expect(escapeCellText(text)).toBe(`'${text}`);
    },
  );

  it.each(['North buoys', '10 × 100', '400 IM', 'Swim + kick', '朝のクロール', '🏊'])(
    'keeps the text %j',
    (text) => {
      expect(escapeCellText(text)).toBe(text);
    },
  );
});
