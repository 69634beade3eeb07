import { getGap, uniteBoxes } from './boxes';
import { findLabelMatch, isAliasPrefix } from './labelIndex';

/** @typedef {import('./labelIndex').LabelMatch & {box: import('./boxes').Box}} Reading */

function isNextLine(upper, lower) {
  return (
    lower.y > upper.y + upper.height / 2 &&
    lower.x < upper.x + upper.width &&
    upper.x < lower.x + lower.width &&
    getGap(upper, lower) < Math.min(upper.height, lower.height)
  );
}

function findTwoLineReading(labelIndex, upper, lines) {
  for (const lower of lines) {
    if (!isNextLine(upper.boundingBox, lower.boundingBox)) continue;
    const match = findLabelMatch(labelIndex, { type: 'text', text: `${upper.text} ${lower.text}` });
    if (match?.kind !== 'alias') continue;
    // An exact reading of the upper line alone beats a corrected reading of both.
    if (match.isCorrected && findLabelMatch(labelIndex, upper)?.isCorrected === false) continue;
    return { lower, reading: { ...match, box: uniteBoxes(upper.boundingBox, lower.boundingBox) } };
  }
  return null;
}

/**
 * Returns a Reading for each detection that names a bin. Two stacked lines that spell an alias give
 * one reading, and none of their own.
 */
export function matchDetections(labelIndex, detections) {
  const lines = detections.filter((detection) => detection.type === 'text');
  const joinedLines = new Set();
  const readings = [];

  for (const upper of lines) {
    if (joinedLines.has(upper) || !isAliasPrefix(labelIndex, upper.text)) continue;
    const joined = findTwoLineReading(labelIndex, upper, lines);
    if (!joined) continue;
    joinedLines.add(upper).add(joined.lower);
    readings.push(joined.reading);
  }

  for (const detection of detections) {
    const match = joinedLines.has(detection) ? null : findLabelMatch(labelIndex, detection);
    if (!match) continue;
    const { binIds, kind, isCorrected } = match;
    readings.push({ binIds, kind, isCorrected, box: detection.boundingBox });
  }
  return readings;
}
