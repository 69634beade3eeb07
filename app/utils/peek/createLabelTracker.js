import { assignObservations } from './assignObservations';
import { intersectBinIds } from './groupReadings';
import { MAX_PREDICTION_MS } from './labelMotion';
import { buildPart, estimatePose, measurePose } from './labelShape';

/**
 * One physical label over time. The tracker updates it in place.
 *
 * @typedef {object} Track
 * @property {number} id
 * @property {string[]} binIds
 * @property {boolean} hasStaleBinIds Whether the inventory changed after `binIds` was read.
 * @property {number} x The anchor at the latest frame's timestamp, in points.
 * @property {number} y
 * @property {number} height
 * @property {number} velocityX Points per millisecond.
 * @property {number} velocityY
 * @property {import('./labelShape').Parts} parts
 * @property {number} frameCount How many frames have shown it.
 * @property {number} seenAt
 * @property {number} missedFrameCount How many frames have missed it since then.
 * @property {boolean} isConfirmed False while it rests on one corrected reading.
 */

const TRACK_TIMEOUT_MS = 550;
// The gains of an alpha-beta filter: the share of each prediction error that is believed.
const POSITION_GAIN = 0.85;
const VELOCITY_GAIN = 0.7;
const HEIGHT_GAIN = 0.5;
/** How far each frame pulls a label's velocity to the mean of all labels. */
const VELOCITY_SHARING = 0.6;
/** In label heights. A larger error is a jump of the camera, which says nothing of its speed. */
const MAX_CONTINUOUS_ERROR = 3;
/** Keeps two frames that arrive together from turning noise into speed. */
const MIN_FRAME_INTERVAL_MS = 30;

/** One missed frame never counts, however long a slow phone took over it. */
export function isMissingFor(track, durationMs, timestamp) {
  return track.missedFrameCount > 1 && timestamp - track.seenAt > durationMs;
}

function correctMotion(track, error, intervalMs) {
  if (Math.hypot(error.x, error.y) > track.height * MAX_CONTINUOUS_ERROR) {
    Object.assign(track, {
      x: track.x + error.x,
      y: track.y + error.y,
      velocityX: 0,
      velocityY: 0,
    });
    return;
  }
  track.x += error.x * POSITION_GAIN;
  track.y += error.y * POSITION_GAIN;
  track.velocityX += (error.x * VELOCITY_GAIN) / intervalMs;
  track.velocityY += (error.y * VELOCITY_GAIN) / intervalMs;
}

/** Records the observation's parts, and returns its distance from the prediction, if measurable. */
function observeShape(track, { readings }) {
  const reference = readings.find((reading) => reading.kind in track.parts);
  const pose = reference ? measurePose(track.parts[reference.kind], reference.box) : track;
  for (const reading of readings) {
    if (reading !== reference) track.parts[reading.kind] = buildPart(reading.box, pose);
  }
  track.height += (pose.height - track.height) * HEIGHT_GAIN;
  return reference ? { x: pose.x - track.x, y: pose.y - track.y } : null;
}

function getMean(entries, name) {
  let sum = 0;
  for (const entry of entries) sum += entry[name];
  return entries.length > 0 ? sum / entries.length : 0;
}

/** The mean velocity is the camera's, and has less noise than any one label's. */
function shareVelocity(tracks) {
  const meanX = getMean(tracks, 'velocityX');
  const meanY = getMean(tracks, 'velocityY');
  for (const track of tracks) {
    track.velocityX += (meanX - track.velocityX) * VELOCITY_SHARING;
    track.velocityY += (meanY - track.velocityY) * VELOCITY_SHARING;
  }
}

/** `update(observations, timestamp)` takes one frame and returns the Tracks, oldest first. */
export function createLabelTracker() {
  let tracks = [];
  let previousTimestamp = -Infinity;
  let nextId = 1;

  function createTrack({ binIds, readings }) {
    const pose = estimatePose(readings[0]);
    return {
      id: nextId++,
      binIds,
      hasStaleBinIds: false,
      ...pose,
      velocityX: getMean(tracks, 'velocityX'),
      velocityY: getMean(tracks, 'velocityY'),
      parts: Object.fromEntries(readings.map(({ kind, box }) => [kind, buildPart(box, pose)])),
      seenAt: 0,
      frameCount: 0,
      missedFrameCount: 0,
      isConfirmed: false,
    };
  }

  function recordObservation(track, { binIds, readings }, timestamp) {
    // A QR that settled a shared label stays in force when it is no longer readable.
    track.binIds = track.hasStaleBinIds ? binIds : intersectBinIds(track.binIds, binIds);
    track.hasStaleBinIds = false;
    track.seenAt = timestamp;
    track.frameCount += 1;
    track.missedFrameCount = 0;
    track.isConfirmed ||= track.frameCount > 1 || readings.some((reading) => !reading.isCorrected);
  }

  function update(observations, timestamp) {
    const elapsedMs = timestamp - previousTimestamp;
    const intervalMs = Math.max(elapsedMs, MIN_FRAME_INTERVAL_MS);
    previousTimestamp = timestamp;
    // The system clock was set back.
    if (elapsedMs < 0) tracks = [];
    for (const track of tracks) {
      track.x += track.velocityX * Math.min(elapsedMs, MAX_PREDICTION_MS);
      track.y += track.velocityY * Math.min(elapsedMs, MAX_PREDICTION_MS);
      track.missedFrameCount += 1;
    }

    const tracksByObservation = assignObservations(tracks, observations);
    const errorsByTrack = new Map();
    tracksByObservation.forEach((track, observation) => {
      recordObservation(track, observation, timestamp);
      const error = observeShape(track, observation);
      if (error) errorsByTrack.set(track, error);
    });

    // One camera moves all labels, so a label that this frame missed moves as the others did.
    const errors = Array.from(errorsByTrack.values());
    const meanError = { x: getMean(errors, 'x'), y: getMean(errors, 'y') };
    tracks = tracks.filter((track) => !isMissingFor(track, TRACK_TIMEOUT_MS, timestamp));
    for (const track of tracks)
      correctMotion(track, errorsByTrack.get(track) ?? meanError, intervalMs);
    shareVelocity(tracks);

    for (const observation of observations) {
      if (tracksByObservation.has(observation)) continue;
      const track = createTrack(observation);
      recordObservation(track, observation, timestamp);
      tracks.push(track);
    }
    return tracks;
  }

  function invalidateBinIds() {
    for (const track of tracks) track.hasStaleBinIds = true;
  }

  return { update, invalidateBinIds };
}
