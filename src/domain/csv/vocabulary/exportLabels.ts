import { LANGUAGES } from '../../settings';
import type { Language } from '../../settings';

import { toWords } from './terms';

/**
 * The words of the readings export, in the order of LANGUAGES. They are part of the file format and
 * not of the interface's translations: changing one stops older exports from importing.
 */
// prettier-ignore
const EXPORT_LABELS = {
  date: 'Date|Дата|Sana|Tarih|Datum|Date|Fecha|Data|Data|日付',
  time: 'Time|Время|Vaqt|Saat|Uhrzeit|Heure|Hora|Ora|Hora|時刻',
  timeZone: 'Time zone|Часовой пояс|Vaqt mintaqasi|Saat dilimi|Zeitzone|Fuseau horaire|Zona horaria|Fuso orario|Fuso horário|タイムゾーン',
  systolic: 'Systolic|Систолическое|Sistolik|Sistolik|Systolisch|Systolique|Sistólica|Sistolica|Sistólica|最高血圧',
  diastolic: 'Diastolic|Диастолическое|Diastolik|Diyastolik|Diastolisch|Diastolique|Diastólica|Diastolica|Diastólica|最低血圧',
  pulse: 'Pulse|Пульс|Puls|Nabız|Puls|Pouls|Pulso|Battito|Pulso|脈拍',
  glucose: 'Blood sugar|Сахар крови|Qondagi qand|Kan şekeri|Blutzucker|Glycémie|Glucosa|Glicemia|Glicemia|血糖値',
  mealContext: 'Meal|Приём пищи|Ovqatlanish|Öğün|Mahlzeit|Repas|Comida|Pasto|Refeição|食事',
  weight: 'Weight|Вес|Vazn|Kilo|Gewicht|Poids|Peso|Peso|Peso|体重',
  height: 'Height|Рост|Bo‘y|Boy|Größe|Taille|Altura|Altezza|Altura|身長',
  bmi: 'BMI|ИМТ|TVI|VKİ|BMI|IMC|IMC|IMC|IMC|BMI',
  position: 'Position|Положение|Holat|Pozisyon|Körperhaltung|Position|Postura|Posizione|Posição|姿勢',
  arm: 'Arm|Рука|Qo‘l|Kol|Arm|Bras|Brazo|Braccio|Braço|腕',
  mood: 'Feeling|Самочувствие|Kayfiyat|Ruh hali|Befinden|Ressenti|Estado|Umore|Disposição|気分',
  tag: 'Activity|Активность|Faollik|Aktivite|Aktivität|Activité|Actividad|Attività|Atividade|活動',
  signalQuality: 'Camera signal|Сигнал камеры|Kamera signali|Kamera sinyali|Kamerasignal|Signal de la caméra|Señal de la cámara|Segnale della fotocamera|Sinal da câmera|カメラ信号',
  durationSec: 'Duration (s)|Длительность (с)|Davomiylik (s)|Süre (sn)|Dauer (s)|Durée (s)|Duración (s)|Durata (s)|Duração (s)|測定秒数',
  inputUnits: 'Entered in|Система мер|O‘lchov tizimi|Ölçü sistemi|Maßsystem|Système de saisie|Sistema de medida|Sistema di misura|Sistema de medida|入力単位系',
  note: 'Note|Заметка|Izoh|Not|Notiz|Note|Nota|Nota|Nota|メモ',

  fasting: 'Fasting|Натощак|Och qoringa|Açlık|Nüchtern|À jeun|En ayunas|A digiuno|Em jejum|空腹時',
  beforeMeal: 'Before meal|До еды|Ovqatdan oldin|Yemekten önce|Vor dem Essen|Avant le repas|Antes de comer|Prima del pasto|Antes da refeição|食前',
  afterMeal: 'After meal|После еды|Ovqatdan keyin|Yemekten sonra|Nach dem Essen|Après le repas|Después de comer|Dopo il pasto|Depois da refeição|食後',
  random: 'Random|Произвольно|Tasodifiy|Rastgele|Zufällig|Aléatoire|Aleatoria|Casuale|Aleatória|随時',
  sitting: 'Sitting|Сидя|O‘tirib|Oturarak|Sitzend|Assis|Sentado|Seduto|Sentado|座位',
  standing: 'Standing|Стоя|Tik turib|Ayakta|Stehend|Debout|De pie|In piedi|Em pé|立位',
  lying: 'Lying|Лёжа|Yotib|Yatarak|Liegend|Allongé|Acostado|Sdraiato|Deitado|臥位',
  left: 'Left|Левая|Chap|Sol|Links|Gauche|Izquierdo|Sinistro|Esquerdo|左',
  right: 'Right|Правая|O‘ng|Sağ|Rechts|Droit|Derecho|Destro|Direito|右',
  good: 'Good|Хорошо|Yaxshi|İyi|Gut|Bien|Bien|Bene|Bem|良好',
  calm: 'Calm|Спокойно|Xotirjam|Sakin|Ruhig|Calme|Tranquilo|Calmo|Calmo|穏やか',
  tired: 'Tired|Усталость|Charchagan|Yorgun|Müde|Fatigué|Cansado|Stanco|Cansado|疲れ',
  stressed: 'Stressed|Стресс|Asabiy|Stresli|Gestresst|Stressé|Estresado|Stressato|Estressado|ストレス',
  unwell: 'Unwell|Недомогание|Betob|Rahatsız|Unwohl|Souffrant|Indispuesto|Indisposto|Indisposto|不調',
  rest: 'Resting|В покое|Tinch holatda|Dinlenirken|In Ruhe|Au repos|En reposo|A riposo|Em repouso|安静時',
  exercise: 'After exercise|После нагрузки|Mashqdan keyin|Egzersiz sonrası|Nach dem Sport|Après l’effort|Tras el ejercicio|Dopo l’esercizio|Após exercício|運動後',
  other: 'Other|Другое|Boshqa|Diğer|Sonstiges|Autre|Otro|Altro|Outro|その他',
  fair: 'Fair|Средне|O‘rtacha|Orta|Mittel|Moyen|Regular|Discreto|Razoável|普通',
  poor: 'Poor|Плохо|Yomon|Zayıf|Schwach|Faible|Débil|Scarso|Fraco|不良',
  metric: 'Metric|Метрическая|Metrik|Metrik|Metrisch|Métrique|Métrico|Metrico|Métrico|メートル法',
  imperial: 'Imperial|Имперская|Imperial|İngiliz|Imperial|Impérial|Imperial|Imperiale|Imperial|ヤード・ポンド法',
};

export type ExportLabelKey = keyof typeof EXPORT_LABELS;

export function getExportLabel(key: ExportLabelKey, language: Language): string {
  return EXPORT_LABELS[key].split('|')[LANGUAGES.indexOf(language)] ?? key;
}

/** Returns the key that has the text as its label in any language. */
export function findExportLabelKey<TKey extends ExportLabelKey>(
  keys: readonly TKey[],
  text: string,
): TKey | null {
  const words = toWords(text);
  const isMatch = (label: string): boolean => toWords(label) === words;
  return keys.find((key) => EXPORT_LABELS[key].split('|').some(isMatch)) ?? null;
}
