import merge from 'lodash/merge';

import captureEn from './capture/en.json';
import captureEs from './capture/es.json';
import dataEn from './data/en.json';
import dataEs from './data/es.json';
import driveEn from './drive/en.json';
import driveEs from './drive/es.json';
import en from './en.json';
import es from './es.json';
import findEn from './find/en.json';
import findEs from './find/es.json';
import labelsEn from './labels/en.json';
import labelsEs from './labels/es.json';
import peekEn from './peek/en.json';
import peekEs from './peek/es.json';
import purchaseEn from './purchase/en.json';
import purchaseEs from './purchase/es.json';
import syncEn from './sync/en.json';
import syncEs from './sync/es.json';

export const translations = {
  en: merge({}, en, captureEn, dataEn, driveEn, findEn, labelsEn, peekEn, purchaseEn, syncEn),
  es: merge({}, es, captureEs, dataEs, driveEs, findEs, labelsEs, peekEs, purchaseEs, syncEs),
};
