import { getCenterX, getCenterY } from './boxes';
import { indexByBinId } from './indexByBinId';

/** In label heights: how far from its predicted position a label may turn up. */
const MAX_ASSIGNMENT_DISTANCE = 3;

/** A label that names one bin is the same label wherever a fast pan has taken it. */
function isSameUniqueLabel(track, { binIds, readings }) {
  return track.binIds.length === 1 && binIds.length === 1 && readings[0].kind in track.parts;
}

/** Pairs observations with tracks of the same bin, nearest first. Returns a Map from the former. */
export function assignObservations(tracks, observations) {
  const tracksByBinId = indexByBinId(tracks);
  const candidates = [];
  for (const observation of observations) {
    const { box } = observation.readings[0];
    for (const binId of observation.binIds) {
      for (const track of tracksByBinId.get(binId) ?? []) {
        const distance = Math.hypot(getCenterX(box) - track.x, getCenterY(box) - track.y);
        const isNear = distance < track.height * MAX_ASSIGNMENT_DISTANCE;
        if (isNear || isSameUniqueLabel(track, observation)) {
          candidates.push({ observation, track, distance });
        }
      }
    }
  }

  const tracksByObservation = new Map();
  const assignedTracks = new Set();
  for (const { observation, track } of candidates.sort((a, b) => a.distance - b.distance)) {
    if (tracksByObservation.has(observation) || assignedTracks.has(track)) continue;
    tracksByObservation.set(observation, track);
    assignedTracks.add(track);
  }
  return tracksByObservation;
}
