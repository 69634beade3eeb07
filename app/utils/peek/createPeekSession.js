import { containsPoint, getCenterX, getCenterY } from './boxes';
import { createLabelTracker, isMissingFor } from './createLabelTracker';
import { mapBoxToView } from './frameGeometry';
import { groupReadings } from './groupReadings';
import { buildMotion } from './labelMotion';
import { getLabelExtent } from './labelShape';
import { layoutCaptions } from './layoutCaptions';
import { matchDetections } from './matchDetections';
import { getPulseInterval } from './pulses';

/**
 * @typedef {object} PeekScene
 * @property {object} labelIndex
 * @property {Function} getCaption See createCaptionCache.
 * @property {{width: number, height: number}} viewSize
 * @property {import('./boxes').Box} bounds The part of the view that captions may cover.
 *
 * What React renders of a label. It holds no position, so it stays equal while the label moves.
 *
 * @typedef {object} VisibleLabel
 * @property {number} id
 * @property {import('./describeCaption').CaptionContent} content
 * @property {object} dimensions See getCaptionDimensions.
 * @property {import('./layoutCaptions').Placement|null} placement
 * @property {boolean} isFading
 */

const DROPOUT_TOLERANCE_MS = 350;
/** How long a fading label stays mounted. */
const FADE_TIMEOUT_MS = 250;
const LAYOUT_LOOKAHEAD_MS = 80;
/** Smaller relative changes of the pulse interval are measurement noise. */
const PULSE_DEADBAND = 0.08;

function readLabels({ frameSize, detections }, { labelIndex, viewSize }) {
  const readings = matchDetections(labelIndex, detections).filter(
    ({ box }) => box.width > 0 && box.height > 0,
  );
  for (const reading of readings) reading.box = mapBoxToView(reading.box, frameSize, viewSize);
  return groupReadings(readings);
}

/** A bin with a sticker and a strip of tape has two tracks, and one caption: the older track's. */
function selectCaptionedTracks(entries) {
  const entriesByKey = new Map();
  for (const entry of entries) {
    const { binIds, id } = entry.track;
    const key = binIds.length === 1 ? binIds[0] : id;
    const current = entriesByKey.get(key);
    if (!current || (current.isFading && !entry.isFading)) entriesByKey.set(key, entry);
  }
  return Array.from(entriesByKey.values());
}

/** Turns camera frames into captions: match, track, predict and lay out. */
export function createPeekSession() {
  const tracker = createLabelTracker();
  let labelIndex = null;
  let previousEntries = new Map();
  let pulseIntervalMs = null;

  function followTrack(track, { timestamp }, scene, time) {
    const previousEntry = previousEntries.get(track.id);
    const box = getLabelExtent(track.parts, track.height);
    box.x += track.x;
    box.y += track.y;
    const { velocityX, velocityY } = track;
    const { motion, targetBox } = buildMotion(
      { box, velocityX, velocityY, timestamp },
      previousEntry?.motion,
      time,
    );
    // The frame is wider than the view, so a label can be detected where nobody sees it.
    const view = { x: 0, y: 0, width: scene.viewSize.width, height: scene.viewSize.height };
    const isInView = containsPoint(view, getCenterX(targetBox), getCenterY(targetBox));
    const isFading = !isInView || isMissingFor(track, DROPOUT_TOLERANCE_MS, timestamp);
    const shownAt = isFading ? (previousEntry?.shownAt ?? -Infinity) : time;
    const caption = scene.getCaption(track.binIds);
    return { track, motion, targetBox, isFading, shownAt, caption, placement: null };
  }

  function placeCaptions(entries, bounds) {
    const requests = entries.map(({ track, targetBox, caption }) => ({
      labelBox: targetBox,
      travel: {
        x: track.velocityX * LAYOUT_LOOKAHEAD_MS,
        y: track.velocityY * LAYOUT_LOOKAHEAD_MS,
      },
      dimensions: caption.dimensions,
      isMatch: caption.content.isMatch,
      previousPlacement: previousEntries.get(track.id)?.placement ?? null,
    }));
    layoutCaptions(requests, bounds).forEach((placement, index) => {
      entries[index].placement = placement;
    });
  }

  function getClosestMatchInterval(entries, viewSize) {
    const heights = entries
      .filter(({ caption, isFading }) => caption.content.isMatch && !isFading)
      .map(({ track }) => track.height);
    if (heights.length === 0) return null;
    const intervalMs = getPulseInterval(Math.max(...heights) / viewSize.height);
    const isNoise = Math.abs(intervalMs - pulseIntervalMs) < intervalMs * PULSE_DEADBAND;
    return isNoise ? pulseIntervalMs : intervalMs;
  }

  /**
   * @param {object} frame See services/PeekCamera.jsx.
   * @param {PeekScene} scene
   * @param {number} time When the frame's detections arrived.
   * @returns {{labels: VisibleLabel[], motions: object, pulseIntervalMs: number|null}} `motions`
   *   holds a Motion by label id. `pulseIntervalMs` is null while no match is in view.
   */
  function processFrame(frame, scene, time) {
    if (scene.labelIndex !== labelIndex) tracker.invalidateBinIds();
    labelIndex = scene.labelIndex;

    const tracks = tracker
      .update(readLabels(frame, scene), frame.timestamp)
      .filter(
        (track) => track.isConfirmed && track.binIds.every((id) => labelIndex.binIds.has(id)),
      );
    const entries = selectCaptionedTracks(
      tracks
        .map((track) => followTrack(track, frame, scene, time))
        .filter(({ shownAt }) => time - shownAt <= FADE_TIMEOUT_MS),
    );
    placeCaptions(entries, scene.bounds);
    previousEntries = new Map(entries.map((entry) => [entry.track.id, entry]));
    pulseIntervalMs = getClosestMatchInterval(entries, scene.viewSize);

    return {
      labels: entries.map(({ track, caption, placement, isFading }) => ({
        id: track.id,
        content: caption.content,
        dimensions: caption.dimensions,
        placement,
        isFading,
      })),
      motions: Object.fromEntries(entries.map(({ track, motion }) => [track.id, motion])),
      pulseIntervalMs,
    };
  }

  return { processFrame };
}

/** Whether React would render two lists of VisibleLabels alike. */
export function areLabelsEqual(labels, otherLabels) {
  return (
    labels.length === otherLabels.length &&
    labels.every((label, index) => {
      const other = otherLabels[index];
      return (
        label.id === other.id &&
        label.content === other.content &&
        label.isFading === other.isFading &&
        label.placement?.size === other.placement?.size &&
        label.placement?.side === other.placement?.side
      );
    })
  );
}
