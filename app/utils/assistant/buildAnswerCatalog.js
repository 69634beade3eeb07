import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';

import { answerWhere } from './answerWhere';
import { yieldToEventLoop } from '../async/yieldToEventLoop';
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
    if (results.length > 0) await yieldToEventLoop();
    results.push(...slice.map(mapValue));
  }
  return results;
}

// An item keeps its identity until its bin changes, so a save costs only that bin's names.
const nameKeysByItem = new WeakMap();
const cachedAnswersByItem = new WeakMap();
const singularizeWord = memoize(singularizeEnglish);
const listForms = memoize((word) => [word, ...listSingulars(word), ...listPlurals(word)]);

function getNameKey({ item }) {
  if (!nameKeysByItem.has(item)) {
    nameKeysByItem.set(item, splitWords(item.name).map(singularizeWord).join(' '));
  }
  return nameKeysByItem.get(item);
}

function getAnswer(paths, t) {
  const inputs = [
    t,
    ...paths.flatMap(({ item, shelf, location }) => [item, shelf.name, location.name]),
  ];
  const cached = cachedAnswersByItem.get(paths[0].item);
  const isCurrent =
    cached?.inputs.length === inputs.length &&
    inputs.every((input, index) => input === cached.inputs[index]);
  if (isCurrent) return cached.answer;

  const texts = uniq(paths.flatMap(({ item }) => [item.name, item.brand ?? '']));
  // AnswerCatalog.swift splits a question at every punctuation mark, also inside a fraction.
  const words = splitWords(texts.join(' ').replaceAll('/', ' '));
  const keywords = uniq(words.flatMap((word) => listForms(word)));
  const answer = { keywords, text: answerWhere(paths, t) };
  cachedAnswersByItem.set(paths[0].item, { inputs, answer });
  return answer;
}

async function groupByName(itemPaths) {
  const keys = await mapInSlices(itemPaths, getNameKey);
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
  const getName = (paths) => paths[0].item.name;
  const groups = await groupByName(itemPaths);
  const sortedGroups = sortBy(groups, (paths) => getName(paths).length);
  const answers = await mapInSlices(sortedGroups, (paths) => getAnswer(paths, t));

  return {
    answers,
    ignoredWords: IGNORED_WORDS,
    suggestedNames: groups.slice(0, MAX_SUGGESTED_NAME_COUNT).map(getName),
    notFoundText: answerWhere([], t),
    moreText: t('assistant.moreItems'),
  };
}
