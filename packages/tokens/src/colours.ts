type Colour = `#${string}`;

/** What a status means. Orange is not among them: it is kept for "act here". */
export type Tone = 'neutral' | 'done' | 'waiting' | 'warning' | 'fault';

interface Swatch {
  readonly fill: Colour;
  readonly text: Colour;
}

export interface ControlSwatch extends Swatch {
  readonly pressed: Colour;
  readonly outline: Colour;
}

export interface Colours {
  readonly page: Colour;
  readonly card: Colour;
  readonly inset: Colour;
  readonly text: Colour;
  readonly secondText: Colour;
  readonly accentText: Colour;
  readonly placeholder: Colour;
  /** Rules between rows. They only separate, so they may be faint. */
  readonly rule: Colour;
  readonly cardOutline: Colour;
  readonly bar: Colour;
  readonly barTrack: Colour;
  /** Dims the screen behind a dialog. */
  readonly scrim: Colour;
  readonly control: Readonly<
    Record<'main' | 'outlined' | 'danger' | 'chosen' | 'current' | 'disabled', ControlSwatch>
  >;
  readonly tone: Readonly<Record<Tone, Swatch & { readonly outline: Colour }>>;
}

const signalOrange: ControlSwatch = {
  fill: '#FF6A00',
  pressed: '#FF8A3D',
  text: '#000000',
  outline: '#FF6A00',
};

export const dayColours: Colours = {
  page: '#F1F5F9',
  card: '#FFFFFF',
  inset: '#F8FAFC',
  text: '#111827',
  secondText: '#334155',
  accentText: '#9A3412',
  placeholder: '#5B6B82',
  rule: '#E2E8F0',
  cardOutline: '#CBD5E1',
  bar: '#047857',
  barTrack: '#E2E8F0',
  scrim: '#0B0F19B3',
  control: {
    // Orange on white is under 3:1, so by day the button needs a darker edge.
    main: { ...signalOrange, outline: '#E05A00' },
    outlined: { fill: '#FFFFFF', pressed: '#E2E8F0', text: '#111827', outline: '#64748B' },
    danger: { fill: '#991B1B', pressed: '#7F1D1D', text: '#FFFFFF', outline: '#991B1B' },
    chosen: { fill: '#111827', pressed: '#334155', text: '#F8FAFC', outline: '#111827' },
    current: { fill: '#FFF7ED', pressed: '#FFEDD5', text: '#7C2D12', outline: '#E05A00' },
    disabled: { fill: '#E2E8F0', pressed: '#E2E8F0', text: '#475569', outline: '#E2E8F0' },
  },
  tone: {
    neutral: { fill: '#F1F5F9', text: '#334155', outline: '#64748B' },
    done: { fill: '#ECFDF5', text: '#065F46', outline: '#059669' },
    waiting: { fill: '#EFF6FF', text: '#1E40AF', outline: '#3B82F6' },
    warning: { fill: '#FFFBEB', text: '#78350F', outline: '#C26A05' },
    fault: { fill: '#FEF2F2', text: '#991B1B', outline: '#DC2626' },
  },
};

export const nightColours: Colours = {
  page: '#0B0F19',
  card: '#111827',
  inset: '#1F2937',
  text: '#F8FAFC',
  secondText: '#CBD5E1',
  accentText: '#FF8A3D',
  placeholder: '#94A3B8',
  rule: '#282F3C',
  cardOutline: '#363C49',
  bar: '#00E5A8',
  barTrack: '#363C49',
  scrim: '#000000CC',
  control: {
    main: signalOrange,
    outlined: { fill: '#111827', pressed: '#282F3C', text: '#F8FAFC', outline: '#64748B' },
    danger: { fill: '#FCA5A5', pressed: '#FECACA', text: '#0B0F19', outline: '#FCA5A5' },
    chosen: { fill: '#CBD5E1', pressed: '#94A3B8', text: '#0B0F19', outline: '#CBD5E1' },
    current: { fill: '#2B1F1E', pressed: '#3A261D', text: '#FFA366', outline: '#FF6A00' },
    disabled: { fill: '#232A38', pressed: '#232A38', text: '#94A3B8', outline: '#232A38' },
  },
  tone: {
    neutral: { fill: '#1F2937', text: '#CBD5E1', outline: '#64748B' },
    done: { fill: '#0F3136', text: '#34D399', outline: '#059669' },
    waiting: { fill: '#1F2937', text: '#93C5FD', outline: '#3B82F6' },
    warning: { fill: '#2C2824', text: '#FBBF24', outline: '#C26A05' },
    fault: { fill: '#2C1D2A', text: '#FCA5A5', outline: '#EF4444' },
  },
};
