import { getCenterY, getGap } from './boxes';
import { indexByBinId } from './indexByBinId';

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

const hasKind = ({ readings }, kind) => readings.some((reading) => reading.kind === kind);

/** Returns the nearest observation of the same bin that `reading` is close enough to be part of. */
function findAdjacentObservation(observationsByBinId, { binIds, kind, box }) {
  let nearestObservation = null;
  let nearestGap = Infinity;
  for (const binId of binIds) {
    for (const observation of observationsByBinId.get(binId) ?? []) {
      const otherBox = observation.readings[0].box;
      const gap = getGap(otherBox, box);
      const isAdjacent = gap <= MAX_PART_GAP * Math.max(box.height, otherBox.height);
      if (!isAdjacent || gap >= nearestGap || hasKind(observation, kind)) continue;
      nearestObservation = observation;
      nearestGap = gap;
    }
  }
  return nearestObservation;
}

/** Returns the observation of a QR that has `reading` where its sticker prints the code. */
function findQrBesideCode(observations, { kind, box }) {
  if (kind !== 'code') return null;
  return observations.find((observation) => {
    const qrBox = observation.readings[0].box;
    return (
      Math.abs(box.x - qrBox.x - qrBox.width) < qrBox.width * MAX_CODE_GAP &&
      Math.abs(getCenterY(box) - getCenterY(qrBox)) < qrBox.height / 2 &&
      !hasKind(observation, 'code')
    );
  });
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
    const observationsByBinId = indexByBinId(observations);
    const newObservations = [];
    for (const reading of readings) {
      if (reading.kind !== kind) continue;
      const observation =
        findAdjacentObservation(observationsByBinId, reading) ??
        findQrBesideCode(observations, reading);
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
