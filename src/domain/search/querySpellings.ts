/** Expands a normalized query into the spellings that mean the same: singular, gray/grey, joined. */
const SINGULAR_RULES: [RegExp, string][] = [
  [/mice$/, 'mouse'],
  [/geese$/, 'goose'],
  [/oxen$/, 'ox'],
  [/lves$/, 'lf'],
  [/(\w{2}[^p])ies$/, '$1y'],
  [/(x|ch|sh|ss|us|quito|alo|ingo)es$/, '$1'],
  [/(\w{2}[^s ])s$/, '$1'],
];

function convertToSingular(phrase: string): string {
  const rule = SINGULAR_RULES.find(([pattern]) => pattern.test(phrase));
  return rule ? phrase.replace(rule[0], rule[1]) : phrase;
}

function swapGraySpelling(phrase: string): string {
  return phrase.replace(/\bgr[ae]y/g, word =>
    word === 'gray' ? 'grey' : 'gray',
  );
}

/** Converts "road runner" to "roadrunner". */
function joinLastTwoWords(phrase: string): string {
  return phrase.replace(/ (\w{3,})$/, '$1');
}

/** The query itself comes first. */
export function listQuerySpellings(phrase: string): string[] {
  let spellings = [phrase];
  for (const respellPhrase of [
    convertToSingular,
    swapGraySpelling,
    joinLastTwoWords,
  ]) {
    spellings = [...new Set([...spellings, ...spellings.map(respellPhrase)])];
  }
  return spellings;
}
