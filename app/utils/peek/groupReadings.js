import { getCenterY, getGap } from './boxes';

/**
 * What one frame shows of one label: at most one reading of each kind, most reliable first.
 *
 * @typedef {{binIds: string[], readings: import('./matchDetections').Reading[]}} Observation
 */

const KINDS_BY_RELIABILITY = ['qr', 'code', 'alias'];
/** In heights of the taller box. */
const MAX_PART_GAP = 1.5;
/** In widths of the QR. Neighbouring stickers are at least a quiet zone and a margin apart. */
const MAX_CODE_GAP = 0.4;

export function intersectBinIds(binIds, otherBinIds) {
  return binIds.filter((binId) => otherBinIds.includes(binId));
}

/** A sticker has its code to the right of its QR. */
function isCodeOfQr(code, qr) {
  const gap = code.x - qr.x - qr.width;
  return (
    Math.abs(gap) < qr.width * MAX_CODE_GAP &&
    Math.abs(getCenterY(code) - getCenterY(qr)) < qr.height / 2
  );
}

function findObservation(observations, reading) {
  const { box, kind } = reading;
  let nearestObservation = null;
  let nearestGap = Infinity;

  for (const observation of observations) {
    const [first] = observation.readings;
    // Most observations are on other rows, and this test is the cheapest.
    const maxGap = MAX_PART_GAP * (box.height > first.box.height ? box.height : first.box.height);
    if (first.box.y - box.y - box.height > maxGap) continue;
    if (box.y - first.box.y - first.box.height > maxGap) continue;

    const gap = getGap(first.box, box);
    if (gap > maxGap || gap >= nearestGap) continue;
    if (observation.readings.some((other) => other.kind === kind)) continue;
    const isSameLabel =
      intersectBinIds(observation.binIds, reading.binIds).length > 0 ||
      (first.kind === 'qr' && kind === 'code' && isCodeOfQr(box, first.box));
    if (!isSameLabel) continue;
    nearestObservation = observation;
    nearestGap = gap;
  }
  return nearestObservation;
}

/**
 * Joins the QR, the code and the alias of each sticker. The more reliable reading settles which
 * bin it is, even when the code beside a QR was misread as another bin's.
 *
 * @returns {Observation[]}
 */
export function groupReadings(readings) {
  const observations = [];
  for (const kind of KINDS_BY_RELIABILITY) {
    const newObservations = [];
    for (const reading of readings) {
      if (reading.kind !== kind) continue;
      const observation = findObservation(observations, reading);
      if (!observation) {
        newObservations.push({ binIds: reading.binIds, readings: [reading] });
        continue;
      }
      const sharedBinIds = intersectBinIds(observation.binIds, reading.binIds);
      if (sharedBinIds.length > 0) observation.binIds = sharedBinIds;
      observation.readings.push(reading);
    }
    observations.push(...newObservations);
  }
  return observations;
}
