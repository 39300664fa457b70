import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { builtInScanner } from './built-in-scanner';
import { LISTEN_FOR, makerNamed } from './makers';

const VIN = '1HGCM82633A004352';
const DEFAULT = 'android.intent.category.DEFAULT';

/** A claimed scanner. As on Android, a broadcast must pass the filter and only named extras arrive. */
function handheld(manufacturer) {
  const sent = [];
  const scans = [];
  const receivers = new Set();
  const listen = (receiver) => {
    receivers.add(receiver);
    return () => receivers.delete(receiver);
  };
  const broadcasts = { appId: 'site.tally', send: (broadcast) => sent.push(broadcast), listen };
  const scanner = builtInScanner(broadcasts, makerNamed(manufacturer), (text) => scans.push(text));
  function broadcast(action, category, all) {
    if (!LISTEN_FOR.actions.includes(action) || (category && !LISTEN_FOR.categories.includes(category)))
      return;
    const extras = Object.fromEntries(LISTEN_FOR.extraNames.map((name) => [name, all[name] ?? null]));
    receivers.forEach((receiver) => receiver({ action, extras }));
  }
  scanner.claim();
  return { scanner, sent, scans, broadcast, receivers };
}

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

describe('Zebra', () => {
  it('gets a profile for the running app that broadcasts scans and types nothing', () => {
    const { sent, scans, broadcast } = handheld('Zebra Technologies');
    expect(sent[0].action).toBe('com.symbol.datawedge.api.ACTION');
    const profile = sent[0].extras['com.symbol.datawedge.api.SET_CONFIG'].bundle;
    expect(profile.APP_LIST).toEqual({
      bundleArray: [{ PACKAGE_NAME: 'site.tally', ACTIVITY_LIST: { stringArray: ['*'] } }],
    });
    const settings = Object.assign(
      {},
      ...profile.PLUGIN_CONFIG.bundleList.map((plugin) => plugin.PARAM_LIST.bundle),
    );
    expect(Object.values(settings).filter((value) => typeof value !== 'string')).toEqual([]);
    expect(settings).toMatchObject({ keystroke_output_enabled: 'false', intent_delivery: '2' });

    broadcast(settings.intent_action, settings.intent_category, { 'com.symbol.datawedge.data_string': VIN });
    expect(scans).toEqual([VIN]);
  });

  it('is asked again until DataWedge has started and answers', () => {
    const { sent, broadcast } = handheld('Motorola Solutions');
    const perClaim = sent.length;
    vi.advanceTimersByTime(7000);
    broadcast('com.symbol.datawedge.api.RESULT_ACTION', DEFAULT, {});
    vi.runAllTimers();
    expect(sent).toHaveLength(3 * perClaim);
  });

  it('is not asked for ever on a model with no DataWedge', () => {
    handheld('Zebra Technologies');
    vi.advanceTimersByTime(60_000);
    expect(vi.getTimerCount()).toBe(0);
  });
});

describe('Honeywell', () => {
  it('is claimed with real booleans, released, and addressed by package every time', () => {
    const { scanner, sent, scans, broadcast } = handheld('Honeywell');
    const properties = sent[0].extras['com.honeywell.aidc.extra.EXTRA_PROPERTIES'].bundle;
    expect(properties).toMatchObject({ DPR_DATA_INTENT: true, DPR_LAUNCH_BROWSER: false });
    broadcast(properties.DPR_DATA_INTENT_ACTION, null, { data: VIN, version: 1 });
    scanner.release();

    expect(scans).toEqual([VIN]);
    expect(sent.map(({ action, toPackage }) => [action, toPackage])).toEqual([
      ['com.honeywell.aidc.action.ACTION_CLAIM_SCANNER', 'com.intermec.datacollectionservice'],
      ['com.honeywell.aidc.action.ACTION_RELEASE_SCANNER', 'com.intermec.datacollectionservice'],
    ]);
  });

  it('has its beam switched off when a soft trigger reads nothing', () => {
    const { scanner, sent } = handheld('Honeywell');
    scanner.pullTrigger();
    vi.runAllTimers();
    expect(sent.slice(1).map(({ extras }) => extras['com.honeywell.aidc.extra.EXTRA_SCAN'])).toEqual([
      true,
      false,
    ]);
  });

  it('gives the bytes of a binary licence, and the text of anything else', () => {
    const { scans, broadcast } = handheld('Honeywell');
    const action = 'app.portcargotally.HONEYWELL_SCAN';
    broadcast(action, null, { data: '\x01\ufffd\tE', dataBytes: '\x01\x9b\tE' });
    broadcast(action, null, { data: 'Å1', dataBytes: '\xc3\x851' });
    expect(scans).toEqual(['\x01\x9b\tE', 'Å1']);
  });
});

it('Datalogic has its output switched in a commit of its own', () => {
  const { sent, scans, broadcast } = handheld('Datalogic ADC');
  expect(sent[0]).toEqual({
    action: 'com.datalogic.device.intent.action.configuration.COMMIT',
    extras: {
      'com.datalogic.device.intent.extra.configuration.CHANGED_MAP':
        'WEDGE_INTENT_ENABLE=true,WEDGE_KEYBOARD_ENABLE=false',
    },
  });
  broadcast('com.datalogic.decodewedge.decode_action', 'com.datalogic.decodewedge.decode_category', {
    'com.datalogic.decode.intentwedge.barcode_string': VIN,
  });
  expect(scans).toEqual([VIN]);
});

it('Newland gets at most three settings a broadcast, and its failed reads are not scans', () => {
  const { sent, scans, broadcast } = handheld('Newland');
  expect(sent[0]).toMatchObject({ action: 'ACTION_BAR_SCANCFG', extras: { EXTRA_SCAN_MODE: 3 } });
  expect(Math.max(...sent.map(({ extras }) => Object.keys(extras).length))).toBe(3);
  broadcast('nlscan.action.SCANNER_RESULT', null, { SCAN_BARCODE1: 'stale', SCAN_STATE: 'fail' });
  broadcast('nlscan.action.SCANNER_RESULT', null, { SCAN_BARCODE1: VIN, SCAN_STATE: 'ok' });
  expect(scans).toEqual([VIN]);
});

describe('any handheld', () => {
  it.each(['motorola', 'samsung'])('by %s is sent nothing, and is still heard', (manufacturer) => {
    const { scanner, sent, scans, broadcast } = handheld(manufacturer);
    scanner.pullTrigger();
    broadcast('nlscan.action.SCANNER_RESULT', null, { SCAN_BARCODE1: VIN });
    expect({ sent, scans }).toEqual({ sent: [], scans: [VIN] });
  });

  it('ignores extras that no scanner would send', () => {
    const { scans, broadcast } = handheld('Newland');
    for (const SCAN_BARCODE1 of [undefined, '', 17, 'x'.repeat(9000)]) {
      broadcast('nlscan.action.SCANNER_RESULT', null, { SCAN_BARCODE1 });
    }
    expect(scans).toEqual([]);
  });

  it('hears nothing while another app is in front, even when the camera closes then', () => {
    const { scanner, sent, receivers } = handheld('Newland');
    scanner.release();
    sent.length = 0;
    scanner.reclaim();
    expect([receivers.size, sent.length]).toEqual([0, 0]);
    scanner.claim();
    expect(receivers.size).toBe(1);
  });
});
