import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { answerWhere } from './answerWhere';
import { splitWords } from '../search/splitWords';
import { listPlurals, listSingulars } from '../search/wordForms';
import { singularizeEnglish } from '../text/singularize';

/**
 * All that the assistant needs to answer while the app is not running. It speaks the first answers
 * whose `keywords` hold every spoken word but the `ignoredWords`.
 * modules/ios-app-target/AnswerCatalog.swift decodes this shape.
 *
 * @typedef {object} AnswerCatalog
 * @property {{keywords: string[], text: string}[]} answers One per item name, shortest name first.
 * @property {string[]} ignoredWords
 * @property {string[]} suggestedNames The names that can be said inside a Siri phrase.
 * @property {string} notFoundText
 * @property {string} moreText Spoken last when more answers match than are spoken.
 */

/** Siri takes 1,000 phrases in all, and three of the phrases are repeated for each name. */
const MAX_SUGGESTED_NAME_COUNT = 300;
const SLICE_LENGTH = 100;
const IGNORED_WORDS = `where wheres is are the my our a an some of for
  donde esta estan el la los las mi mis un una unos unas de del para`.split(/\s+/);

/** Maps `values` a slice at a time, so that a large inventory never blocks touches or the camera. */
async function mapInSlices(values, mapValue) {
  const results = [];
  for (const slice of chunk(values, SLICE_LENGTH)) {
    if (results.length > 0) await new Promise((resolve) => setTimeout(resolve));
    results.push(...slice.map(mapValue));
  }
  return results;
}

async function groupByName(itemPaths) {
  const singularizeWord = memoize(singularizeEnglish);
  const keys = await mapInSlices(itemPaths, ({ item }) =>
    splitWords(item.name).map(singularizeWord).join(' '),
  );
  const pathsByKey = new Map(keys.map((key) => [key, []]));
  keys.forEach((key, index) => pathsByKey.get(key).push(itemPaths[index]));
  return Array.from(pathsByKey.values());
}

/**
 * @param {ItemPath[]} itemPaths Most recently updated first.
 * @param {Translator['t']} t
 * @returns {Promise<AnswerCatalog>}
 */
export async function buildAnswerCatalog(itemPaths, t) {
  const listForms = memoize((word) => [word, ...listSingulars(word), ...listPlurals(word)]);
  const groups = await groupByName(itemPaths);
  const getName = (paths) => paths[0].item.name;

  const answers = await mapInSlices(
    sortBy(groups, (paths) => getName(paths).length),
    (paths) => {
      const texts = uniq(paths.flatMap(({ item }) => [item.name, item.brand ?? '']));
      const keywords = uniq(splitWords(texts.join(' ')).flatMap(listForms));
      return { keywords, text: answerWhere(paths, t) };
    },
  );

  return {
    answers,
    ignoredWords: IGNORED_WORDS,
    suggestedNames: groups.slice(0, MAX_SUGGESTED_NAME_COUNT).map(getName),
    notFoundText: answerWhere([], t),
    moreText: t('assistant.moreItems'),
  };
}
