import { brandColors } from './colors';

const sharedColors = {
  symbolBorder: '#FFFFFF',
  position: '#1D4ED8',
  positionHalo: 'rgba(29, 78, 216, 0.2)',
  home: brandColors.green,
  pin: brandColors.amber,
  onPin: brandColors.onAmber,
  handle: brandColors.green,
};

// `fields` is keyed by appearance and listed in drawing order.

const lightMapColors = {
  ...sharedColors,
  ground: '#D6DFC6',
  scaleBackground: 'rgba(255, 255, 255, 0.9)',
  grid: 'rgba(23, 69, 44, 0.09)',
  furrow: 'rgba(36, 45, 20, 0.07)',
  ring: 'rgba(29, 78, 216, 0.7)',
  selection: brandColors.green,
  draft: { fill: 'rgba(245, 179, 1, 0.5)', stroke: brandColors.green },
  invalidDraft: { fill: 'rgba(179, 38, 30, 0.2)', stroke: '#B3261E' },
  fields: {
    archived: { fill: '#CBCFC8', stroke: '#8A948C', label: '#444D46' },
    idle: { fill: '#F3F1E0', stroke: '#A9AC8A', label: '#4C5140' },
    done: { fill: '#A8DAB3', stroke: '#2E8653', label: '#12402A' },
    open: { fill: '#BAD1F6', stroke: '#3F72DE', label: '#17357F' },
    in_progress: { fill: '#F9E19C', stroke: '#CB8E0A', label: '#5E3A04' },
    current: { fill: brandColors.amber, stroke: '#FFFFFF', label: brandColors.onAmber },
  },
};

const darkMapColors = {
  ...sharedColors,
  ground: '#101813',
  scaleBackground: 'rgba(26, 33, 28, 0.9)',
  grid: 'rgba(195, 219, 203, 0.07)',
  furrow: 'rgba(0, 0, 0, 0.16)',
  ring: 'rgba(157, 187, 251, 0.75)',
  selection: '#FFFFFF',
  draft: { fill: 'rgba(245, 179, 1, 0.4)', stroke: brandColors.amber },
  invalidDraft: { fill: 'rgba(246, 110, 98, 0.3)', stroke: '#F6A49C' },
  fields: {
    archived: { fill: '#1B201D', stroke: '#4A534D', label: '#A5B0A7' },
    idle: { fill: '#2E382B', stroke: '#66735C', label: '#CBD4C3' },
    done: { fill: '#1F4D32', stroke: '#5FBA80', label: '#C9EED6' },
    open: { fill: '#223B66', stroke: '#78A0F0', label: '#D6E3FD' },
    in_progress: { fill: '#574412', stroke: '#DDA92B', label: '#FCE7AE' },
    current: { fill: '#E0A504', stroke: '#FFFFFF', label: brandColors.onAmber },
  },
};

/** Translucent fills and bright strokes, for imagery in either theme. */
const satelliteMapColors = {
  ...darkMapColors,
  ring: 'rgba(255, 255, 255, 0.85)',
  fields: {
    archived: { fill: 'rgba(20, 26, 22, 0.3)', stroke: '#A5B0A7' },
    idle: { fill: 'rgba(255, 255, 255, 0.22)', stroke: '#F3F1E0' },
    done: { fill: 'rgba(110, 231, 160, 0.35)', stroke: '#6EE7A0' },
    open: { fill: 'rgba(110, 168, 254, 0.38)', stroke: '#6EA8FE' },
    in_progress: { fill: 'rgba(245, 179, 1, 0.35)', stroke: brandColors.amber },
    current: { fill: 'rgba(245, 179, 1, 0.68)', stroke: '#FFFFFF' },
  },
};

export const mapStrokeWidths = { field: 1.5, emphasis: 3.5, draft: 2.5, ring: 1.5 };

export function getMapColors({ isDark, isSatellite = false }) {
  if (isSatellite) {
    return satelliteMapColors;
  }
  return isDark ? darkMapColors : lightMapColors;
}
