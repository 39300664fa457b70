import { act, createElement } from 'react';
import { create } from 'react-test-renderer';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { decodedText, labelGate } from './label-gate';
import { shrink } from './photo';
import { useCameraAwake } from './use-camera-awake';

const app = vi.hoisted(() => ({ focused: true }));
vi.mock('expo-router', () => ({ useIsFocused: () => app.focused }));

describe('a label in view', () => {
  function scansOf(sightings) {
    const isFresh = labelGate();
    return sightings.filter(([text, at]) => isFresh(text, at)).map(([text]) => text);
  }

  it('is one scan for a whole minute, and a different one straight after is kept', () => {
    const held = Array.from({ length: 1800 }, (_, frame) => ['A', frame * 33]);
    expect(scansOf([...held, ['B', 1800 * 33]])).toEqual(['A', 'B']);
  });

  it('is one scan when the camera alternates between it and its neighbour', () => {
    expect(scansOf([...'ABABAB'].map((text, frame) => [text, frame * 33]))).toEqual(['A', 'B']);
  });

  it('scans again after the camera has looked away', () => {
    expect(scansOf([0, 2000, 6000].map((at) => ['A', at]))).toEqual(['A', 'A']);
  });

  it('is read from the raw payload, where Android gives one', () => {
    expect(decodedText({ raw: '@\nANSI 636014', data: 'ANN MARK' })).toBe('@\nANSI 636014');
    expect(decodedText({ raw: 'null', data: 'CRATE 1' })).toBe('CRATE 1');
    expect(scansOf([[decodedText({ raw: 'null', data: 'null' }), 0]])).toEqual([]);
  });
});

describe('the camera', () => {
  const policy = { cameraAllowed: true, cameraIdleMs: 30_000 };
  const power = { get: () => ({ policy }), subscribe: vi.fn(() => () => {}) };
  const rendered = vi.fn(() => null);
  const camera = () => rendered.mock.lastCall[0];
  const Screen = () => rendered(useCameraAwake(power));
  const pass = (ms) => act(() => void vi.advanceTimersByTime(ms));
  let screen;

  function focus(focused) {
    app.focused = focused;
    act(() => screen.update(createElement(Screen)));
  }

  function allow(allowed) {
    policy.cameraAllowed = allowed;
    act(() => power.subscribe.mock.lastCall[0]());
  }

  beforeEach(() => {
    vi.stubGlobal('IS_REACT_ACT_ENVIRONMENT', true);
    vi.stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
    vi.useFakeTimers();
    act(() => void (screen = create(createElement(Screen))));
  });

  afterEach(() => {
    act(() => screen.unmount());
    vi.useRealTimers();
  });

  it('stops 30 s after its last use, and comes back with one tap', () => {
    pass(20_000);
    act(() => camera().wake());
    pass(29_999);
    expect(camera().awake).toBe(true);
    pass(1);
    expect(camera().awake).toBe(false);
    act(() => camera().wake());
    expect(camera().awake).toBe(true);
  });

  it.each([
    ['behind another screen', focus],
    ["on the power policy's word", allow],
  ])('stops %s with no timer running, and returns', (_, show) => {
    show(false);
    expect([camera().awake, vi.getTimerCount()]).toEqual([false, 0]);
    show(true);
    expect(camera().awake).toBe(true);
  });
});

describe('a photo', () => {
  const pictureOf = (width, height, bytesPerPixel) => ({
    width,
    height,
    toJpeg: vi.fn(
      async (scale, quality) => new Uint8Array(width * height * scale ** 2 * quality * bytesPerPixel),
    ),
  });

  it.each([0.15, 0.3, 0.9])(
    'of 12 megapixels at %d bytes a pixel is shrunk to 400 kB, and no further',
    async (grain) => {
      const { length } = await shrink(pictureOf(3000, 4000, grain));
      expect(length).toBeLessThanOrEqual(400_000);
      expect(length).toBeGreaterThan(200_000);
    },
  );

  it('is never enlarged', async () => {
    const picture = pictureOf(640, 480, 0.3);
    await shrink(picture);
    expect(picture.toJpeg.mock.calls).toEqual([[1, 0.75]]);
  });
});
