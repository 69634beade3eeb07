import { splitWords } from '../../app/utils/search/splitWords';

const MAX_SPOKEN_ANSWER_COUNT = 3;

/** `askWhere(question)` looks the answer up as modules/ios-app-target/AnswerCatalog.swift does. */
export function createFakeAssistant() {
  let catalog = null;

  const assistant = {
    isAvailable: true,
    saveCount: 0,
    async saveAnswers(nextCatalog) {
      assistant.saveCount += 1;
      catalog = nextCatalog;
    },
    askWhere(question) {
      const words = splitWords(question.replaceAll('/', ' ')).filter(
        (word) => !catalog.ignoredWords.includes(word),
      );
      const texts = catalog.answers
        .filter(({ keywords }) => words.every((word) => keywords.includes(word)))
        .map(({ text }) => text);
      if (words.length === 0 || texts.length === 0) return catalog.notFoundText;
      const spokenText = texts.slice(0, MAX_SPOKEN_ANSWER_COUNT).join(' ');
      return texts.length > MAX_SPOKEN_ANSWER_COUNT
        ? `${spokenText} ${catalog.moreText}`
        : spokenText;
    },
  };
  return assistant;
}
