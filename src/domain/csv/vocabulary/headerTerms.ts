import { compileTerms } from './terms';

// Each list covers the app's ten languages. compileTerms documents the syntax.

export const DATE_TERMS = compileTerms(
  'date, dates, datetime, timestamp*, day, when, measured at, measured on, recorded, epoch, unix*',
  'дата, день, число, sana*, kun, tarih*, gün, *datum, tag, zeitstempel, jour, horodatage',
  'fecha, día, data, giorno, dato, 日付, 日時, 年月日, 測定日, 記録日, 計測日, 月日',
);

export const TIME_TERMS = compileTerms(
  'time, hour, clock, время, час, vaqt*, soat*, saat*, zaman*, zeit, uhrzeit, messzeit, *zeitpunkt',
  'heure, hora, horario, ora, orario, tid, 時刻, 時間',
);

/** Beside a time term, these name the time of a dose and not of a measurement. */
export const MEDICATION_TERMS = compileTerms(
  'medic*, meds, pill*, tablet*, лекарств*, таблет*, dori*, ilaç*, medik*, einnahme*, farmac*',
  'pastilla*, remédio*, 薬',
);

export const TIME_ZONE_TERMS = compileTerms(
  'time zone, tz, offset, часовой пояс, vaqt mintaqasi, saat dilimi, zeitzone, fuseau',
  'zona horaria, huso, fuso, タイムゾーン, 時差',
);

export const UTC_TERMS = compileTerms('utc, gmt');

export const SYSTOLIC_TERMS = compileTerms(
  'sys, syst, systol*, sbp, bpsys*, sis, sist, sistol*, pas, tas, сист, систол*, сис, сад',
  'skb, 最高血圧, 収縮期, 最大血圧',
);

export const DIASTOLIC_TERMS = compileTerms(
  'dia, dias, diast, diastol*, dbp, bpdia*, diyastol*, pad, tad, диаст, диастол*, диа, дад',
  'dkb, 最低血圧, 拡張期, 最小血圧',
);

/** Everyday names of the two pressures. They count only when a table has both. */
export const UPPER_TERMS = compileTerms(
  'upper, top, верх*, yuqori, büyük, ober*, oben, haute, alta, máxima, massima, 上, 最高',
);
export const LOWER_TERMS = compileTerms(
  'lower, bottom, ниж*, низ, pastki, quyi, küçük, unter*, unten, basse, baja, baixa, mínima, 下, 最低',
);

/** These name a pressure only beside a pressure term: alone they can be heart rate extremes. */
export const MAXIMUM_TERMS = compileTerms('max, maxi, maximum, maximale, high, highest, макс*');
export const MINIMUM_TERMS = compileTerms('min, mini, minimum, minimale, low, lowest, минимал*');

export const PRESSURE_TERMS = compileTerms(
  '*pressure, bp, mmhg, давлени*, ад, мм рт, bosim*, tansiyon*, basınc*, basınç, *druck, rr',
  'tension, pression, ta, presión, pressione, pressão, tensão, pa, blodtryk, 血圧',
);

export const PULSE_TERMS = compileTerms(
  'pulse, pulserate, pul, puls, pulso, heart rate, heart beat*, hr, bpm, пульс, чсс, уд мин',
  'сердцебиение, yurak urishi, nabız, nabzı, kalp atış*, kalp hızı, *herzfrequenz, herzschlag',
  'ruhepuls, pulsfrequenz, hf, pouls, cardiaque, fc, pulsacion*, pulsation*, cardíaca, cardíaco',
  'latidos, lpm, ppm, polso, battit*, pulsazioni, frequenza, pulsação, batimento*, 脈拍, 心拍, 脈',
);

export const GLUCOSE_TERMS = compileTerms(
  '*glucos*, *sugar, bg, bgvalue, bgl, bs, fbs, fbg, ppbs, smbg, glyc*, глюкоз*, сахар*, гликеми*',
  'qand*, shakar*, glyukoza*, şeker*, glukoz*, glikoz*, *zucker*, *glukose*, bz, glucemia',
  'glicemia, azúcar, glicose, açúcar, blodsukker*, 血糖, グルコース',
);

export const SUGAR_TERMS = compileTerms(
  'sugar, sugars, сахар, shakar, şeker, zucker, azúcar, açúcar',
);

export const NUTRIENT_TERMS = compileTerms(
  'protein*, sodium, fiber, fibre*, белки, oqsil*, eiweiß, protéines',
);

export const WEIGHT_TERMS = compileTerms(
  'weight, bodyweight, weightkg, weightlb*, wt, body mass, вес, масса тела, vazn*, og‘irlik*, kilo',
  'kilosu, ağırlı*, gewicht, körpergewicht, poids, peso, masse corporelle, kropsvægt, 体重',
);

export const HEIGHT_TERMS = compileTerms(
  'height, рост, bo‘y, bo‘yi, größe, körpergröße, altura, estatura, altezza, statura, 身長',
);

export const NOTE_TERMS = compileTerms(
  'note, notes, comment*, remark*, memo, заметк*, примечани*, комментари*, izoh*, eslatma*, qayd*',
  'not, notlar, notu, açıklama*, yorum*, notiz*, kommentar*, bemerkung*, anmerkung*, remarque*',
  'nota, notas, comentario*, observa*, annotazion*, osservazion*, anotaç*, obs, メモ, 備考, コメント',
);

export const VALUE_TERMS = compileTerms(
  'value, values, reading*, result*, measurement, level, значение, результат, показани*, qiymat*, natija*',
  'değer*, sonuç, wert, messwert, ergebnis, valeur, résultat, mesure, valor, resultado, lectura',
  'valore, risultato, leitura, 値, 結果',
);

export const UNIT_TERMS = compileTerms(
  'unit, units, uom, единиц*, ед, birlik*, birligi, birim*, *einheit, unité*, unidad*, unità, 単位',
);

export const TYPE_TERMS = compileTerms(
  'type, kind, metric, parameter, тип, вид, показатель, tur, turi, tip, tipi, türü, *typ, art',
  'messart, tipo, 種類, 種別, 項目',
);

export const MEAL_TERMS = compileTerms(
  'meal*, tag, tags, context*, marker, event, period, timing, еда, еды, пищи, метка, ovqat*, öğün*',
  'yemek*, mahlzeit*, markierung, repas, moment*, comida, pasto, refeição, 食事, タイミング',
);

/** In a glucose logbook, the columns beside `Fasting` and `After lunch`. */
export const BEDTIME_TERMS = compileTerms(
  'bed time, bed, night, перед сном, на ночь, uyqu*, yatmadan, gece, schlafen*, nacht*, coucher',
  'nuit, dormir, acostarse, noche, dormire, notte, deitar, noite, 就寝, 寝る前',
);

export const CONTROL_TERMS = compileTerms(
  'control solution, control test, контрольный раствор, nazorat eritmasi, kontrol solüsyonu',
  'funktionskontrolle, kontrolllösung, solution de contrôle, test de contrôle, solución de control',
  'prueba de control, soluzione di controllo, test di controllo, solução de control*, コントロール',
);

export const DERIVED_TERMS = compileTerms(
  'average*, avg, mean, median, target*, goal*, ideal*, limit*, threshold*, change, diff*, delta',
  'optimal*, standard, desired, previous, loss, lost, gain*, trend, total, средн*, цел*, норма, разниц*, изменени*, o‘rtacha, maqsad*',
  'farq*, ortalama*, hedef*, fark*, *durchschnitt*, mittel*, *ziel*, *grenz*, *änderung, moyen*',
  'objectif*, cible, écart, variation, media, medio, promedio, objetivo, meta, diferen*, variaci*',
  'obiettivo, variazione, variação, alvo, 平均, 目標, 増減, 前日比, 差',
);

/** Labels of a row that is computed from other rows. */
export const SUMMARY_TERMS = compileTerms(
  'average*, avg, mean, median, total, min, max, minimum, maximum, target, goal, средн*, итог*',
  'o‘rtacha, ortalama*, toplam, *durchschnitt*, *mittelwert*, moyenne*, media, promedio, totale',
  '平均, 合計, 目標',
);

/** Matches a whole header, since `Device name` is not a person. */
export const PERSON_HEADER_PATTERN = new RegExp(
  `^(?:${
    compileTerms(
      'user, person, patient, profile, member, name, first name, vorname, who, пользователь, пациент, имя, кто',
      'foydalanuvchi, bemor, ism, kullanıcı, kişi, hasta, isim, benutzer, nutzer, utilisateur',
      'personne, nom, prénom, usuario, persona, paciente, nombre, utente, paziente, nome, pessoa',
      'ユーザー, 利用者, 名前, 氏名',
    ).source
  })(?: (?:name|id|no|nr|number))?$`,
);

/** Marks a column that names a measurement or a date but holds something else. */
export const UNRELATED_TERMS = compileTerms(
  // Body composition
  'fat, muscle, bone, water, lean, index, bmi, жир*, мыш*, кост*, индекс, yog‘, kas, kemik, *fett*',
  'muskel*, knochen*, wasser*, grasse, graisse, muscul*, osseuse, indice, imc, grasa, ósea, grassa',
  'muscol*, ossea, gord*, 脂肪, 筋, 骨',
  // Food, medicine and other laboratory values
  'insulin*, insuline, bolus, basal insulin, dose, dosis, carb*, hba*, glycated, glyquée, keton*',
  'food, urine, инсулин*, углевод*, гликирован*, kohlenhydrat*, glucides, インスリン, 尿',
  // Device flags and other cardiac or pressure quantities
  'irregular*, arrhythm*, variab*, hrv, wave, ox, oxygen, map, cuff, atmospher*, barometr*, status',
  'category, zone, alarm, warning, аритми*, нерегуляр*, атмосфер*, düzensiz, unregelmäßig*',
  'luftdruck, irrégul*, irregolar*, categor*, kategori*, 不規則, 不整, 脈圧, 脈波, 気圧',
  // Dates and times other than that of the measurement
  'birth*, dob, download*, export*, print*, modified, updated, sync*, upload*, duration, sleep',
  'рождения, выгрузк*, doğum, geburt*, *dauer, naissance, durée, nacimiento, duración, nascita',
  'durata, nascimento, duração, 生年月日, 更新, 睡眠',
);
