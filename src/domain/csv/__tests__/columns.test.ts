import { ignoreProgress } from '../../progress';
import { extractEntries } from '../import/extractEntries';

import { extractCsv, listEntries, NOW, readTables } from './importCsv';

describe('blood pressure headers', () => {
  it.each([
    'Measurement Date;Time;SYS(mmHg);DIA(mmHg);Pulse (beats/min)',
    'date;time;bpSystolic;bpDiastolic;heartRate',
    'Day;Hour;Top number;Bottom number;HR',
    'Date;Time;High pressure;Low pressure;BPM',
    'Date;Time (hr);High;Low;Pulse',
    'Date;Time;Blood pressure;;Pulse',
    'date;time;com.app.pressure.systolic;com.app.pressure.diastolic;com.app.pressure.pulse',
    'Дата;Время;Верхнее;Нижнее;Пульс, уд/мин',
    'ДАТА;ВРЕМЯ;САД;ДАД;ЧСС',
    'Sana;Vaqt;Yuqori bosim;Pastki bosim;Yurak urishi',
    'TARİH;SAAT;BÜYÜK TANSİYON;KÜÇÜK TANSİYON;NABIZ',
    'Tag;Uhrzeit;Oberer Wert;Unterer Wert;Puls [1/min]',
    'Jour;Heure;PAS;PAD;Fréquence cardiaque',
    'Día;Hora;SIS;DIA;Pulsaciones',
    'Data;Ora;Pressione massima;Pressione minima;Battiti al minuto',
    'Dia;Horário;Máxima;Mínima;Batimentos por minuto',
    '日付;時刻;上;下;脈拍（拍／分）',
    '測定日;測定時間;収縮期血圧;拡張期血圧;心拍数',
  ])('recognizes %s', async (header) => {
    const entries = await listEntries(`${header}\n14.03.2026;21:40;134;86;72`);
    expect(entries).toEqual(['2026-03-14T21:40 134/86 72']);
  });
});

describe('glucose and weight headers', () => {
  it.each([
    'Blood sugar (mmol/L);Body Weight [kg]',
    'Сахар, ммоль/л;Вес, кг',
    'Qondagi qand (mmol/l);Vazn (kg)',
    'Kan Şekeri (mmol/L);Ağırlık (kg)',
    'Blutzucker in mmol/l;Körpergewicht in kg',
    'Glycémie (mmol/L);Poids (kg)',
    'Glucemia (mmol/L);Peso (kg)',
    'glicemia_mmol_l;peso_kg',
    '血糖値(mmol/L);体重(㎏)',
    'mmol/L;kg',
  ])('recognizes %s', async (header) => {
    expect(await listEntries(`Date;${header}\n2026-03-14;5,5;79,4`)).toEqual([
      '2026-03-14T12:00 99.1 mg/dL',
      '2026-03-14T12:00 79.4 kg',
    ]);
  });
});

describe('columns that only resemble a measurement', () => {
  it.each([
    'Pulse pressure',
    'Pulsdruck',
    'Пульсовое давление',
    '脈圧',
    'Mean arterial pressure',
    'Heart rate variability',
    'Max heart rate',
    'Target weight (kg)',
    'Muscle weight (kg)',
    'Cholesterol (mg/dL)',
    'Average glucose (mg/dL)',
    'Weight control (kg)',
    'Sugar (g)',
    'Max',
    'Min',
    'Dia',
  ])('ignores %s', async (header) => {
    const entries = await listEntries(`Date,${header},Weight (kg)\n2026-03-14,90,80`);
    expect(entries).toEqual(['2026-03-14T12:00 80 kg']);
  });

  it('ignores sugar among nutrients', async () => {
    expect(await listEntries('Date,Sugar,Protein\n2026-03-14,45,30')).toEqual([]);
  });

  it('takes the date of measurement and not of birth', async () => {
    const entries = await listEntries('Date of birth,Date,Pulse\n1950-05-20,2026-03-14,70');
    expect(entries).toEqual(['2026-03-14T12:00 70 bpm']);
  });

  it('reads a value by the type of its row', async () => {
    const file = [
      'Date,Type,Value,Unit',
      '2026-03-14,Glucose,99,mg/dL',
      '2026-03-14,Cholesterol,190,mg/dL',
      '2026-03-14,Weight,176,lb',
      '2026-03-14,Blood pressure,120/80,mmHg',
      '2026-03-14,Heart rate,61,count/min',
    ].join('\n');
    expect(await listEntries(file)).toEqual([
      '2026-03-14T12:00 99 mg/dL',
      '2026-03-14T12:00 79.83 kg',
      '2026-03-14T12:00 120/80',
      '2026-03-14T12:00 61 bpm',
    ]);
  });

  it('finds a type column by its cells', async () => {
    const file = 'Date,Analysis,Result,Unit\n2026-03-14,LDL,130,mg/dL\n2026-03-14,Glucose,99,mg/dL';
    expect(await listEntries(file)).toEqual(['2026-03-14T12:00 99 mg/dL']);
  });

  it('keeps the time beside the date when another column holds times', async () => {
    const entries = await listEntries('Date,Pulse,Walk\n2026-03-14 21:40,70,0:45');
    expect(entries).toEqual(['2026-03-14T21:40 70 bpm']);
  });

  it('skips a test with control solution', async () => {
    const file = 'Date,Glucose,Control test\n2026-03-14,99,false\n2026-03-15,120,X';
    expect((await extractCsv(file)).skippedRows).toEqual([
      { lineNumber: 3, reason: 'controlTest', text: '' },
    ]);
  });
});

describe('layouts', () => {
  it('reads morning and evening side by side under a two-row header', async () => {
    const file = [
      'Date,Morning,,,,Evening,,,',
      ',Time,SYS,DIA,Pulse,Time,SYS,DIA,Pulse',
      '2026-03-14,7:15,128,82,66,21:40,134,86,72',
    ].join('\n');
    expect(await listEntries(file)).toEqual([
      '2026-03-14T07:15 128/82 66',
      '2026-03-14T21:40 134/86 72',
    ]);
  });

  it('reads numbered readings by the form of their cells', async () => {
    const entries = await listEntries('Date,Reading 1,Reading 2\n2026-03-14,134/86,128/80');
    expect(entries).toEqual(['2026-03-14T12:00 134/86', '2026-03-14T12:00 128/80']);
  });

  it('leaves out a group of averages', async () => {
    const file = ',First,,Average,\nDate,SYS,DIA,SYS,DIA\n2026-03-14,128,82,130,84';
    expect(await listEntries(file)).toEqual(['2026-03-14T12:00 128/82']);
  });

  it('reads a glucose column per meal', async () => {
    const file = 'Date,Fasting,2h after lunch,Before dinner\n2026-03-14,95,150,110';
    expect(await listEntries(file)).toEqual([
      '2026-03-14T12:00 95 mg/dL fasting',
      '2026-03-14T12:00 150 mg/dL afterMeal',
      '2026-03-14T12:00 110 mg/dL beforeMeal',
    ]);
  });

  it('reads a logbook with meals above before and after', async () => {
    const file = 'Date,Lunch,,Bedtime\n,Before,After,\n2026-03-14,95,150,110';
    expect(await listEntries(file)).toEqual([
      '2026-03-14T12:00 95 mg/dL beforeMeal',
      '2026-03-14T12:00 150 mg/dL afterMeal',
      '2026-03-14T12:00 110 mg/dL',
    ]);
  });

  it('reads each section with its own header', async () => {
    const file = [
      'BLOOD PRESSURE',
      'Date;Systole;Diastole',
      '2026-03-14;134;86',
      'ACTIVITY',
      'Date;Minutes;Floors',
      '2026-03-15;120;70',
      'WEIGHT',
      'Date;kg;Water',
      '2026-03-16;95;55',
    ].join('\n');
    expect(await listEntries(file)).toEqual(['2026-03-14T12:00 134/86', '2026-03-16T12:00 95 kg']);
  });

  it('takes units from a row below the header', async () => {
    const entries = await listEntries('Date,Weight\n,lb\n2026-03-14,176');
    expect(entries).toEqual(['2026-03-14T12:00 79.83 kg']);
  });

  it('reads a file without a header once its columns are assigned', async () => {
    const [table] = await readTables('2026-03-14,21:40,134,86\n2026-03-15,07:00,120,80');
    table.columns[2].role = 'systolic';
    table.columns[3].role = 'diastolic';
    const { entries } = await extractEntries([table], {}, NOW, ignoreProgress);
    expect(entries.map(({ measuredAt }) => measuredAt)).toEqual([
      '2026-03-14T21:40:00+01:00',
      '2026-03-15T07:00:00+01:00',
    ]);
  });
});

describe('meal contexts', () => {
  it.each([
    ['Pre-meal', 'beforeMeal'],
    ['After the meal, Dinner', 'afterMeal'],
    ['натощак', 'fasting'],
    ['Ovqatdan keyin', 'afterMeal'],
    ['Tokluk', 'afterMeal'],
    ['Vor dem Frühstück', 'beforeMeal'],
    ['À jeun', 'fasting'],
    ['Después de comer', 'afterMeal'],
    ['Prima di cena', 'beforeMeal'],
    ['Pós-prandial', 'afterMeal'],
    ['朝食前', 'beforeMeal'],
    ['Non-fasting', null],
    ['After exercise', null],
    ['Before meal, after meal', null],
  ])('reads %s as %s', async (text, context) => {
    const { entries } = await extractCsv(`Date;Glucose;Tags\n2026-03-14;99;${text}`);
    expect(entries[0].values.context).toBe(context);
  });

  it('reads a mark in a column per context', async () => {
    const entries = await listEntries('Date;Glucose;Before meal;Fasting\n2026-03-14;99;0;1');
    expect(entries).toEqual(['2026-03-14T12:00 99 mg/dL fasting']);
  });
});
