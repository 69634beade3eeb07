import { collapseWhitespace } from '../text/collapseWhitespace';

const SENTENCE_PUNCTUATION = /[¿?¡!,]|\.+$/g;

/** Each is tried once, in order, on both languages: people ask in either whatever the app shows. */
const LEADING_PHRASES = [
  'hey|ok|okay|please|oye|por favor',
  '(?:can|could) you(?: tell me| help me)?|do you know|tell me|show me|help me|(?:me )?puedes(?: decir(?:me)?)?|sabes|dime|mu[eé]strame|ay[uú]dame a',
  [
    "(?:where|(?:in )?(?:which|what) (?:bin|box|tub))(?:[’']s|[’']re| is| are| has| have| (?:did|do|have|can) (?:i|we))?",
    '(?:a?d[oó]nde|(?:en )?qu[eé] caja)(?: est[aá]n?| hay| tengo| tenemos| tiene| puse| pusimos| guard[eé]| guardamos| dej[eé]| dejamos| met[ií]| he (?:puesto|guardado|dejado|metido)| quedaron| qued[oó])?',
    "do (?:i|we) have|i need|i[’']m|i am|necesito|tengo|tenemos|estoy",
  ].join('|'),
  'put|keep|leave|store|find|search for|look(?:ing)? for|busca(?:r|me|ndo)?|busco|encuentra|encontrar',
  'the|my|our|a|an|any|some|el|la|los|las|mis?|nuestr[oa]s?|una?|unos|unas',
].map((phrases) => new RegExp(`^(?:${phrases}) `, 'i'));

/** Removed only from a question: by itself, "Plug in" is a name. */
const TRAILING_PHRASES = /(?: (?:is|are|in|at|kept|stored|please|por favor))+$/i;

/** Returns the item that a spoken question asks for: "snow boots" for "Where are my snow boots?". */
export function extractItemQuery(transcript) {
  const sentence = collapseWhitespace(transcript.trim().replace(SENTENCE_PUNCTUATION, ' '));
  let query = sentence;
  for (const phrase of LEADING_PHRASES) query = query.replace(phrase, '');
  return query === sentence ? query : query.replace(TRAILING_PHRASES, '');
}
