import { requireOptionalNativeModule } from 'expo';

// modules/ios-app-target/AssistantModule.swift
const nativeModule = requireOptionalNativeModule('AssistantModule');

/**
 * Siri's answers. Android's assistant opens Find through a link, and needs none.
 *
 * @typedef {object} Assistant
 * @property {boolean} isAvailable
 * @property {(catalog: AnswerCatalog) => Promise<void>} saveAnswers Replaces every answer.
 */

/** @returns {Assistant} */
export function createAssistant() {
  return {
    isAvailable: nativeModule !== null,
    saveAnswers: (catalog) => nativeModule.saveAnswers(JSON.stringify(catalog)),
  };
}
