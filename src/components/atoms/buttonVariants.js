/** Maps a button variant to the names of its colours. */
export const BUTTON_VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: { foreground: 'primary', background: 'primaryContainer' },
  neutral: { foreground: 'onSurface', background: 'surfaceVariant' },
  surface: { foreground: 'primary', background: 'surface' },
  danger: { foreground: 'error', background: 'errorContainer' },
  text: { foreground: 'primary' },
  plain: { foreground: 'onSurfaceVariant' },
  header: { foreground: 'onHeader' },
};
