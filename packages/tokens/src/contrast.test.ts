import { describe, expect, it } from 'vitest';
import { targets, themes, typeScale } from './index';

// The WCAG 2 definitions of relative luminance and contrast ratio.
function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((part) => (part <= 0.04045 ? part / 12.92 : ((part + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(one, other) {
  const [darker, lighter] = [luminance(one), luminance(other)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const cross = (inks, fills) => inks.flatMap((ink) => fills.map((fill) => [ink, fill]));
const under = (least, pairs) =>
  pairs
    .filter(([ink, fill]) => !(contrast(ink, fill) >= least))
    .map(([ink, fill]) => `${ink} on ${fill}: ${contrast(ink, fill).toFixed(2)}`);

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(under(4.5, [['#FFFFFF', '#FF6A00']])).toEqual(['#FFFFFF on #FF6A00: 2.87']);
});

describe.each(Object.values(themes))('the $name theme', ({ colours }) => {
  const surfaces = [colours.page, colours.card, colours.inset];
  const tones = Object.values(colours.tone);
  const { disabled, ...enabled } = colours.control;
  const controls = Object.values(enabled);
  const grounds = [...surfaces, ...tones.map((tone) => tone.fill), enabled.current.fill];

  it('keeps text, statuses and control labels at 7:1', () => {
    const pairs = [
      ...cross([colours.text, colours.secondText], [...grounds, enabled.outlined.pressed]),
      ...tones.flatMap((tone) => cross([tone.text], [tone.fill, colours.card, colours.page])),
      ...controls.flatMap((control) => cross([control.text], [control.fill, control.pressed])),
      [colours.accentText, colours.card],
    ];
    expect(under(7, pairs)).toEqual([]);
  });

  it('keeps any text on any ground at 4.5:1', () => {
    const pairs = [
      ...cross([colours.accentText, colours.placeholder, ...tones.map((tone) => tone.text)], grounds),
      [disabled.text, disabled.fill],
    ];
    expect(under(4.5, pairs)).toEqual([]);
  });

  it('keeps outlines and bars at 3:1', () => {
    const outlines = [...controls, ...tones].map((swatch) => swatch.outline);
    const pairs = [...cross(outlines, surfaces), ...cross([colours.bar], [...surfaces, colours.barTrack])];
    expect(under(3, pairs)).toEqual([]);
  });
});

it('has no bright surface at night', () => {
  const { page, card, inset, tone } = themes.night.colours;
  const fills = [page, card, inset, ...Object.values(tone).map((swatch) => swatch.fill)];
  expect(fills.filter((fill) => luminance(fill) > 0.05)).toEqual([]);
});

it('has no text under 14 and no quay target under 56', () => {
  expect(Math.min(...Object.values(typeScale).map((step) => step.fontSize))).toBeGreaterThanOrEqual(14);
  expect(Math.min(...Object.values(targets.quay))).toBeGreaterThanOrEqual(56);
});
