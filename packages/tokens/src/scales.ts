export const space = { 4: 4, 8: 8, 12: 12, 16: 16, 20: 20, 24: 24, 32: 32, 40: 40, 48: 48 } as const;
export type Space = 0 | keyof typeof space;

export const radius = { control: 12, card: 16, pill: 999 } as const;

export const stroke = { card: 1, control: 2, bar: 12 } as const;

export const typeScale = {
  figure: { fontSize: 48, lineHeight: 56, fontWeight: '800' },
  display: { fontSize: 28, lineHeight: 36, fontWeight: '800' },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  lead: { fontSize: 18, lineHeight: 26, fontWeight: '500' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
} as const;
export type TypeStep = keyof typeof typeScale;

/** Least heights of controls: for gloves on the quay, for a pointer or a bare thumb at the desk. */
export const targets = {
  quay: { control: 56, main: 64 },
  desk: { control: 44, main: 44 },
} as const;
export type Density = keyof typeof targets;

export const widths = {
  /** Under this, a handheld trades padding for content. */
  smallHandheld: 360,
  dialog: 480,
  quayColumn: 640,
  reading: 800,
  sidebar: 256,
  sidebarFrom: 900,
  deskContent: 1152,
} as const;
