import { randomBytes, randomUUID } from 'node:crypto';
import type { Agent } from 'node:https';
import type { Clock, ConditionsSource, DeviceConditions, HandheldPorts, Unsubscribe } from '@port-tally/sync';
import { getAdapter, type AxiosAdapter } from 'axios';
import type { HandheldStorage } from './handheld-storage';

const REAL_CLOCK: Clock = {
  now: Date.now,
  monotonic: () => performance.now(),
  after(ms, task) {
    const timer = setTimeout(task, ms);
    return () => clearTimeout(timer);
  },
};

/** A battery and radio that are set by hand. */
export class SetConditions implements ConditionsSource {
  readonly listeners = new Set<() => void>();
  private conditions: DeviceConditions = {
    batteryLevel: 0.9,
    charging: false,
    systemSaver: false,
    foreground: true,
    networked: true,
  };

  read = async (): Promise<DeviceConditions> => this.conditions;

  subscribe = (onChange: () => void): Unsubscribe => {
    this.listeners.add(onChange);
    return () => this.listeners.delete(onChange);
  };

  set(change: Partial<DeviceConditions>): void {
    this.drift(change);
    for (const listener of this.listeners) listener();
  }

  /** Changes with no event, as Android's battery level mostly does. */
  drift(change: Partial<DeviceConditions>): void {
    this.conditions = { ...this.conditions, ...change };
  }
}

/** Real TLS, trusting what the agent trusts. */
export function networkThrough(httpsAgent: Agent): AxiosAdapter {
  const http = getAdapter('http');
  return (request) => {
    // What Android's HTTP client asks for.
    request.headers.set('Accept-Encoding', 'gzip');
    return http({ ...request, httpsAgent, proxy: false });
  };
}

/** The ports of a handheld that runs under Node. Whatever is not given is the real thing. */
export function nodePorts(given: HandheldStorage & Partial<HandheldPorts>): HandheldPorts {
  return {
    clock: REAL_CLOCK,
    conditions: new SetConditions(),
    random: { uuid: randomUUID, bytes: randomBytes },
    hardware: { model: 'Node handheld', scannerType: 'hardware' },
    ...given,
  };
}
