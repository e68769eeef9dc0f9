import {
  buildBMIEntry,
  buildGlucoseReading,
  buildPulseReading,
} from '../../../test/fakes/readings';
import { listFontFamilies } from '../fonts';

import {
  buildNormalPressures,
  buildPressure,
  buildReport,
  LOCALE,
  readPages,
  readText,
} from './buildReport';

const bloodPressure = [
  buildPressure('04T07:30', '140/90'),
  buildPressure('05T07:30', '131/80', { note: 'Slept badly' }),
  buildPressure('05T14:00', '118/70'),
  buildPressure('05T20:00', '122/76'),
];

describe('page 1', () => {
  const [firstPage] = readPages({ bloodPressure }, { personName: 'Test Name' });

  it('has the name, the dates and the counts', () => {
    expect(firstPage).toContain(
      'Test Name · 1 Jan 2027 – 12 Jan 2027 | Blood pressure: 4 readings · Pulse: 0 readings',
    );
  });

  it('has the overall, morning and evening averages', () => {
    expect(firstPage).toContain(
      'Average | 128/79 | 4 readings · Elevated | Morning | 136/85 | 2 readings | Evening | 122/76 | 1 reading',
    );
  });

  it('has the systolic and diastolic ranges', () => {
    expect(firstPage).toContain('Range | 118–140 | 70–90');
  });

  it('has the average of the pulses recorded with a pressure', () => {
    const readings = [60, null, 71].map((pulse) => buildPressure('05T07:30', '120/80', { pulse }));
    expect(readText({ bloodPressure: readings })).toContain('Pulse · BPM | 66 | 2 readings');
  });

  it('has the share of each category', () => {
    expect(firstPage).toContain(
      'Low | 0% (0) | Normal | 25% (1) | Elevated | 25% (1) | Stage 1 | 25% (1) | Stage 2 | 25% (1) | Crisis | 0% (0)',
    );
  });

  it('shows a rare category as less than 1%', () => {
    const readings = [...buildNormalPressures(499), buildPressure('05T09:00', '190/100')];
    expect(readText({ bloodPressure: readings })).toMatch(
      /Normal \| >99% \(499\).*Crisis \| <1% \(1\)/,
    );
  });

  it('draws the home threshold of the chosen guideline', () => {
    const [page] = readPages({ bloodPressure, settings: { homeGuideline: 'eshNiceJsh' } });
    expect(page).toContain(
      '135 | 85 | Systolic | Diastolic | Home threshold 135/85 mmHg (ESH, NICE, JSH)',
    );
  });

  it('summarizes the next metric when there is no blood pressure', () => {
    const [page] = readPages({
      glucose: [buildGlucoseReading()],
      settings: { glucoseUnit: 'mmolL' },
    });
    expect(page).toContain('Glucose | mmol/L | Average | 5.3');
  });

  it('names an unreadable month', () => {
    const damagedRows = [{ collection: 'bloodPressure', partitionKey: '2027-01' }];
    expect(readPages({ damagedRows })[0]).toContain('Blood pressure for January 2027');
  });
});

describe('choices', () => {
  it('omits readings outside the dates', () => {
    const range = { startDate: '2027-01-05', endDate: '2027-01-05' };
    expect(readText({ bloodPressure }, { range })).not.toContain('140/90');
  });

  it('omits a metric that is not selected', () => {
    const text = readText(
      { bloodPressure, bmi: [buildBMIEntry()] },
      { metrics: ['bloodPressure'] },
    );
    expect(text).not.toMatch(/BMI|kg/);
  });

  it('prints a note below its reading', () => {
    expect(readText({ bloodPressure })).toContain(
      '5 Jan 2027 | 07:30 | 131/80 | Stage 1 | Sitting · Left arm | Note: Slept badly',
    );
  });

  it('omits notes when includesNotes is false', () => {
    expect(buildReport({ bloodPressure }, { includesNotes: false }).html).not.toContain('Slept');
  });
});

describe('pulse', () => {
  const pulse = [
    buildPulseReading({ bpm: 70 }),
    buildPulseReading({ bpm: 80, signalQuality: null }),
  ];

  it('averages camera readings separately', () => {
    expect(readText({ pulse })).toContain(
      'Camera | 70 | 1 reading | Not by camera | 80 | 1 reading',
    );
  });

  it('labels the source of each reading', () => {
    expect(readText({ pulse })).toMatch(
      /70 \| Typical \| Camera.*80 \| Typical \| Entered by hand/,
    );
  });
});

describe('tables', () => {
  it('lists each of 1,000 readings', () => {
    const text = readText({ bloodPressure: buildNormalPressures(1000) });
    expect(text.match(/08:00 \| 110\/70/g)).toHaveLength(1000);
  });

  it('has the header and the page number on every page', () => {
    const tablePages = readPages({ bloodPressure: buildNormalPressures(100) }).slice(1);
    expect(tablePages).toEqual(
      [2, 3, 4].map((page) =>
        expect.stringContaining(
          `Page ${page} of 4 | Blood pressure | 100 readings | Date | Time | mmHg`,
        ),
      ),
    );
  });

  describe('beyond 1,000 readings over all metrics', () => {
    const text = readText({
      bloodPressure: buildNormalPressures(1000),
      pulse: [buildPulseReading()],
    });

    it('lists daily averages with their counts', () => {
      expect(text).toContain('10 Jan 2027 | 110/70 (100) | 110/70 (100) | 12 Jan 2027 | 68 (1)');
    });

    it('says so', () => {
      expect(text).toContain('Daily averages | More than 1000 readings');
    });

    it('labels the camera pulse column', () => {
      expect(text).toContain('Pulse\nCamera\nBPM');
    });
  });
});

describe('document', () => {
  it('names the file after the dates', () => {
    expect(buildReport({}).fileName).toBe('pulse-diary-report-2027-01-01-to-2027-01-12.pdf');
  });

  it.each([
    ['US', 612, 792],
    ['MX', 612, 792],
    ['DE', 595, 842],
    [null, 595, 842],
  ])('prints region %s on %i × %i pt', (regionCode, widthPt, heightPt) => {
    const { paper } = buildReport({}, { locale: { ...LOCALE, regionCode } });
    expect(paper).toMatchObject({ widthPt, heightPt });
  });

  it.each([
    [false, '@page { margin: 36pt; }'],
    [true, '@page { margin: 0pt; }'],
  ])('with printerAppliesMargins=%s declares %s', (printerAppliesMargins, expectedRule) => {
    expect(buildReport({}, { printerAppliesMargins }).html).toContain(expectedRule);
  });

  it.each([
    ['ru', ['Raleway_700Bold', 'IBMPlexSans_400Regular', 'IBMPlexSans_600SemiBold']],
    ['ja', ['IBMPlexSans_600SemiBold', 'IBMPlexSans_400Regular']],
  ])('embeds only the typefaces that %s uses', (language, expectedFamilies) => {
    expect(listFontFamilies(language)).toEqual(expectedFamilies);
  });
});
