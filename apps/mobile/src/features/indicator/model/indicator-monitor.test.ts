import { type IndicatorProtocol, writeRiceLakeFrame } from '@port-tally/domain';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { type IndicatorLink, LinkFault } from '@/shared/device/indicator/link';
import { IndicatorMonitor } from './indicator-monitor';

const RETRY_MS = 3000;
const pass = (ms: number) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function weighbridge(protocol: IndicatorProtocol = 'rice-lake-stream') {
  const adapter = {
    listener: null as Parameters<IndicatorLink['connect']>[1] | null,
    fault: null as LinkFault | null,
    events: [] as string[],
    written: [] as string[],
  };
  const link: IndicatorLink = {
    discover: async () => undefined,
    async connect(_id, listener) {
      if (adapter.fault) throw adapter.fault;
      adapter.listener = listener;
      adapter.events.push('connect');
      return {
        write: async (bytes) => void adapter.written.push(Buffer.from(bytes).toString('hex')),
        async disconnect() {
          await new Promise((resolve) => setTimeout(resolve, 100));
          adapter.events.push('disconnect');
        },
      };
    },
  };
  const monitor = new IndicatorMonitor({
    now: () => Date.now(),
    monotonic: () => Date.now(),
    after(ms, task) {
      const timer = setTimeout(task, ms);
      return () => clearTimeout(timer);
    },
  });
  const listen = () => monitor.listen({ link, adapterId: 'adapter', protocol, retryMs: RETRY_MS });
  const stop = listen();
  await pass(0);
  const send = (text: string) => adapter.listener?.onBytes(Buffer.from(text, 'latin1'));
  const show = (kg: number, stable: boolean, frames = 1) => {
    for (let sent = 0; sent < frames; sent += 1)
      adapter.listener?.onBytes(writeRiceLakeFrame({ kg, stable }));
  };
  return { adapter, monitor, listen, stop, send, show };
}

test('a weight can be captured from the third identical stable frame until the truck moves', async () => {
  const { monitor, show } = await weighbridge();
  show(30_000, false, 5);
  expect(monitor.get()).toMatchObject({ kg: 30_000, refusal: 'motion' });
  show(30_000, true, 2);
  expect(monitor.get().refusal).toBe('settling');
  show(30_000, true);
  expect(monitor.capture()).toMatchObject({ ok: true, kg: 30_000 });
  show(29_000, false);
  expect(monitor.capture()).toEqual({ ok: false, reason: 'motion' });
});

test('five seconds of silence takes the weight away, also before any timer has run', async () => {
  const { monitor, show } = await weighbridge();
  show(30_000, true, 3);
  await pass(4900);
  expect(monitor.get()).toMatchObject({ kg: 30_000, refusal: null });
  vi.setSystemTime(Date.now() + 100);
  expect(monitor.capture()).toEqual({ ok: false, reason: 'disconnected' });
  await pass(100);
  expect(monitor.get()).toMatchObject({ kg: null, refusal: 'disconnected', reception: 'no-bytes' });
});

test('no bytes is told apart from no valid frame', async () => {
  const { monitor, show } = await weighbridge('toledo-continuous');
  expect(monitor.get().reception).toBe('connecting');
  await pass(5000);
  expect(monitor.get().reception).toBe('no-bytes');
  show(30_000, true, 100);
  expect(monitor.get().reception).toBe('no-valid-frame');
  expect(monitor.get().lastBytes).toHaveLength(48);
});

test('a lost link drops its weight at once, says why it stays down, and comes back', async () => {
  const { adapter, monitor, show } = await weighbridge();
  show(30_000, true, 3);
  adapter.fault = new LinkFault('switchedOff');
  adapter.listener?.onLost();
  expect(monitor.capture().ok).toBe(false);
  await pass(RETRY_MS + 100);
  expect(monitor.get()).toMatchObject({ reception: 'no-link', fault: 'switchedOff', kg: null });
  adapter.fault = null;
  await pass(RETRY_MS);
  show(30_000, true);
  expect(monitor.get()).toMatchObject({ reception: 'reading', refusal: 'settling' });
});

test('leaving disconnects before the next screen connects, and leaves no timer', async () => {
  const { adapter, listen, stop } = await weighbridge();
  stop();
  const stopAgain = listen();
  await pass(100);
  stopAgain();
  await pass(100);
  expect(adapter.events).toEqual(['connect', 'disconnect', 'connect', 'disconnect']);
  expect(vi.getTimerCount()).toBe(0);
});

test('a silent Mettler Toledo port is never written to', async () => {
  const { adapter } = await weighbridge('toledo-continuous');
  await pass(60_000);
  expect(adapter.written).toEqual([]);
});

test('an SMA indicator is asked in each way until it answers, and then in that way', async () => {
  const { adapter, monitor, send } = await weighbridge('avery-sma');
  await pass(1500);
  send('\n 1G       27540kg \r');
  expect(monitor.get().kg).toBe(27_540);
  await pass(500);
  expect(adapter.written).toEqual(['0a520d', '0ad28d', '0a570d', '0a570d']);
});
