export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { control: 12, card: 16, sheet: 24, full: 999 };

export const sizes = {
  touchTarget: 48,
  mainButton: 56,
  thumbnail: 44,
  formWidth: 640,
  contentWidth: 1040,
  listPaneWidth: 400,
  railWidth: 232,
  wideLayoutMinWidth: 1000,
};

export const shadows = {
  raised: '0 1px 3px rgba(0, 0, 0, 0.16)',
  floating: '0 4px 14px rgba(0, 0, 0, 0.22)',
};
