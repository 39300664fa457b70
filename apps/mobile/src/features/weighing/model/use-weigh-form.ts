import { plateSchema, type Weighing } from '@port-tally/domain';
import type { PinEntry, TicketInput } from '@port-tally/sync';
import { useState } from 'react';
import { type CargoLink, NO_CARGO } from '@/entities/cargo-link';
import { useShift } from '@/entities/shift';
import { handheld, toastFailure, useLive } from '@/shared/api';
import { i18n } from '@/shared/i18n';
import { useKeptState } from '@/shared/lib/use-kept-state';
import { toast } from '@/shared/notifier';
import {
  EMPTY_DRAFT,
  type Load,
  loadOf,
  netOf,
  type Pass,
  reasonsToWitness,
  type WeighDraft,
} from './weigh-draft';

interface Entries extends WeighDraft {
  plate: string;
  cargo: CargoLink;
}

/** The steps after Save. Each holds its own copy of the ticket, so what is witnessed is what was shown. */
type SaveStep = { kind: 'reversed' | 'witness'; ticket: TicketInput } | { kind: 'saved'; ticketId: string };

export interface WeighForm {
  entries: Entries;
  load: Load;
  openWeighings: Weighing[];
  registryTareKg: number | null;
  /** Counts the saves that were refused for want of a plate; 0 once there is one. */
  plateRefusals: number;
  step: SaveStep | null;
  setStep: (step: SaveStep | null) => void;
  change: (changes: Partial<Entries>) => void;
  clear: () => void;
  save: () => Promise<void>;
  saveTicket: (ticket: TicketInput, witness?: PinEntry) => Promise<void>;
}

const BLANK: Entries = { ...EMPTY_DRAFT, plate: '', cargo: NO_CARGO };
const entriesByShift = new Map<string, Entries>();

export function useWeighForm(): WeighForm {
  const { weighbridge } = handheld;
  const [entries, setEntries] = useKeptState(entriesByShift, useShift().shift.id, BLANK);
  const [step, setStep] = useState<SaveStep | null>(null);
  const [refusals, setRefusals] = useState(0);
  const openWeighings = useLive(weighbridge.openWeighings);
  const load = loadOf(entries, entries.plate, openWeighings);
  const truckPlate =
    load.first?.weighing.truckPlate ?? plateSchema.safeParse(entries.plate.toUpperCase()).data;

  function clear(): void {
    setEntries(BLANK);
    setRefusals(0);
  }

  async function saveTicket(ticket: TicketInput, witness?: PinEntry): Promise<void> {
    const { id } = await weighbridge.saveTicket(ticket, witness);
    clear();
    setStep({ kind: 'saved', ticketId: id });
  }

  async function saveFirstPass(plate: string, pass: Pass): Promise<void> {
    const weight = load[pass];
    if (!weight) return;
    await weighbridge.saveFirstPass({ ...weight, truckPlate: plate, pass });
    clear();
    toast(i18n.t('weighing:firstPassSaved', { plate }));
  }

  async function save(): Promise<void> {
    const { gross, tare, first } = load;
    if (!truckPlate) return setRefusals(refusals + 1);
    if (!gross || !tare) return saveFirstPass(truckPlate, gross ? 'gross' : 'tare');
    const ticket = {
      ...entries.cargo,
      truckPlate,
      gross,
      tare,
      weighingId: first?.used ? first.weighing.id : null,
    };
    if (netOf(gross, tare) < 0) return setStep({ kind: 'reversed', ticket });
    if (reasonsToWitness(gross, tare).length > 0) return setStep({ kind: 'witness', ticket });
    return saveTicket(ticket);
  }

  return {
    entries,
    load,
    openWeighings,
    registryTareKg: truckPlate ? weighbridge.registryTare(truckPlate) : null,
    plateRefusals: truckPlate ? 0 : refusals,
    step,
    setStep,
    change: (changes) => setEntries((before) => ({ ...before, ...changes })),
    clear,
    save: () => save().catch(toastFailure),
    saveTicket,
  };
}
