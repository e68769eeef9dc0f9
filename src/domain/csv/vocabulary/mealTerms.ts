import type { MealContext } from '../../readings/types';

import { compileTerms, toWords } from './terms';

const FASTING_TERMS = compileTerms(
  'fasting, fasted, fbs, fbg, натощак, och qorin*, nahor*, açlık, aç, nüchtern*, jeun, ayunas',
  'digiuno, jejum, 空腹',
);
const RANDOM_TERMS = compileTerms(
  'random, случайн*, произвольн*, tasodifiy, rastgele, zufällig, aléatoire, aleatori*, casual*, 随時',
);
const BEFORE_TERMS = compileTerms(
  'before, pre, pre meal, preprand*, до, перед, oldin, avval, önce*, vor, avant, antes, prima, 前',
);
const AFTER_TERMS = compileTerms(
  'after, post, post meal, postprand*, ppbs, после, keyin, so‘ng, sonra*, tokluk, tok, nach, après',
  'después, tras, dopo, depois, após, pós, 後',
);
const MEAL_NAME_TERMS = compileTerms(
  '*meal, meals, food, eating, breakfast, lunch, dinner, supper, *prandial*, ppbs, еды, едой, пищи',
  'завтрак*, обед*, ужин*, ovqat*, nonushta*, tushlik*, yeme*, öğün*, kahvaltı*, tokluk, tok',
  'mahlzeit*, *essen, frühstück, *repas, déjeuner, dîner, comida*, comer, desayun*, almuerzo, cena',
  'cenar, pasto, pasti, colazione, pranzo, refeição, refeições, café da manhã, almoço, jantar, 食',
);
const NEGATION_TERMS = compileTerms('non, not, no, не, nicht, não, emas, değil, 非');

/** Returns null for text that names no context, or more than one. */
export function parseMealContext(text: string): MealContext | null {
  const words = toWords(text);
  if (NEGATION_TERMS.test(words)) return null;
  const namesMeal = MEAL_NAME_TERMS.test(words);
  const isBefore = BEFORE_TERMS.test(words) && namesMeal;
  const isAfter = AFTER_TERMS.test(words) && namesMeal;
  if (FASTING_TERMS.test(words)) return isAfter ? null : 'fasting';
  if (isBefore !== isAfter) return isBefore ? 'beforeMeal' : 'afterMeal';
  return RANDOM_TERMS.test(words) ? 'random' : null;
}
