import { zodResolver } from '@hookform/resolvers/zod';
import { incidentCategorySchema, noteSchema } from '@port-tally/domain';
import type { IncidentDraft, IncidentFields, IncidentView } from '@port-tally/sync';
import { useEffect, useState } from 'react';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { type CargoLink, describeCargo } from '@/entities/cargo-link';
import { parseQuantity } from '@/entities/scan';
import { handheld, toastFailure, useLive } from '@/shared/api';
import { DraftKeeper } from './draft-keeper';

const entriesSchema = z.object({
  category: incidentCategorySchema,
  cargo: z.custom<CargoLink>().refine(describeCargo),
  quantity: z.string().refine(parseQuantity),
  note: noteSchema,
});
type Entries = z.infer<typeof entriesSchema>;

/** A draft to go on with, or just the cargo that a new one is about. */
export type IncidentStart = CargoLink & Partial<IncidentDraft>;

export interface IncidentForm {
  control: Control<Entries>;
  /** Absent until there is a note or a photo to keep, or Save was tried. */
  draft: IncidentDraft | undefined;
  otherDrafts: IncidentDraft[];
  photoMissing: boolean;
  addPhoto: (jpeg: Uint8Array) => Promise<string>;
  removePhoto: (photoId: string) => Promise<void>;
  save: () => Promise<void>;
}

function fieldsOf({ category, cargo, quantity, note }: Entries): IncidentFields {
  return { ...cargo, category, note, quantity: parseQuantity(quantity) ?? 1 };
}

export function useIncidentForm(
  start: IncidentStart,
  onSaved: (incident: IncidentView) => void,
): IncidentForm {
  const { incidents } = handheld;
  const { scanId, manifestLineId, category = 'damage', quantity = 1, note = '' } = start;
  const { control, formState, getValues, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(entriesSchema),
    defaultValues: { category, cargo: { scanId, manifestLineId }, quantity: String(quantity), note },
  });
  const [draftId, setDraftId] = useState(start.id);
  const [keeper] = useState(
    () =>
      new DraftKeeper(start.id, toastFailure, async (knownId) => {
        const { id } = await incidents.saveDraft(fieldsOf(getValues()), knownId);
        setDraftId(id);
        return id;
      }),
  );
  const drafts = useLive(incidents.drafts);
  const draft = drafts.find(({ id }) => id === draftId);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => (draftId ?? values.note) && keeper.keepSoon(),
      }),
    [subscribe, keeper, draftId],
  );

  async function submit(): Promise<void> {
    const id = await keeper.keep();
    if (!incidents.drafts.get().find((kept) => kept.id === id)?.photoIds.length) return;
    const incident = await incidents.submit(id);
    keeper.finish();
    onSaved(incident);
  }

  return {
    control,
    draft,
    otherDrafts: drafts.filter((other) => other !== draft),
    photoMissing: formState.isSubmitted && !draft?.photoIds.length,
    addPhoto: async (jpeg) => incidents.addDraftPhoto(await keeper.keep(), jpeg),
    removePhoto: async (photoId) => incidents.removeDraftPhoto(await keeper.keep(), photoId),
    save: () => handleSubmit(submit)().catch(toastFailure),
  };
}
