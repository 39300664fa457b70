import { isOpenHold } from '@port-tally/domain';
import { DeviceRefusal } from '../api/failures';
import type { IncidentDraft, IncidentFields, Incidents, IncidentView, PinEntry } from '../api/quay';
import { requirePost, type Core, type Post } from '../core';
import type { Notes } from '../store/notes';
import { found, takeTurn, type Turn } from './capture';
import { placeOf } from './judging';
import { sealPhoto } from './photos';
import { requireSupervisor } from './rights';
import { liveAtPost, openIncidents, viewIncident } from './views';
import { checkPin } from './witness';

const BLANK: IncidentFields = {
  category: 'damage',
  scanId: null,
  manifestLineId: null,
  quantity: 1,
  note: '',
};

export function draftsAt({ store, voyage }: Post): IncidentDraft[] {
  return store.notes.drafts[voyage.id] ?? [];
}

function draftOf(post: Post, draftId: string): IncidentDraft {
  return found(draftsAt(post).find(({ id }) => id === draftId));
}

/** The notes with this draft replaced, added or, given null, taken out. */
function withDraft(post: Post, draftId: string, draft: IncidentDraft | null): Pick<Notes, 'drafts'> {
  const byId = new Map(draftsAt(post).map((each) => [each.id, each]));
  if (draft) byId.set(draftId, draft);
  else byId.delete(draftId);
  return { drafts: { ...post.store.notes.drafts, [post.voyage.id]: [...byId.values()] } };
}

/** The incident takes its draft's id, so a second tap on Save finds it already made. */
async function submit(turn: Turn, draftId: string): Promise<IncidentView> {
  const { incidents } = turn.book.shelf;
  if (!incidents.has(draftId)) {
    const draft = draftOf(turn, draftId);
    if (draft.photoIds.length === 0) throw new DeviceRefusal('photo-required');
    await turn.capture({
      writes: [{ kind: 'incident', record: { ...draft, ...placeOf(turn) } }],
      label: turn.book.labelOf(draft),
      urgent: draft.category === 'hold',
      notes: withDraft(turn, draftId, null),
    });
  }
  return viewIncident(turn, found(incidents.get(draftId)));
}

async function release(core: Core, id: string, entry: PinEntry): Promise<void> {
  const { book } = requirePost(core);
  const hold = book.shelf.incidents.get(id);
  if (!hold || !isOpenHold(hold)) throw new DeviceRefusal('unknown-record');
  const { witnessId, witnessUserId } = await checkPin(core, entry, { kind: 'release', id });
  await takeTurn(core, ({ capture }) =>
    capture({
      writes: [{ kind: 'incident-release', record: { id, witnessId } }],
      label: book.labelOf(hold),
      witnessUserId,
      urgent: true,
    }),
  );
}

async function close(turn: Turn, id: string, note: string): Promise<void> {
  requireSupervisor(turn);
  const incident = found(turn.book.shelf.incidents.get(id));
  if (isOpenHold(incident)) throw new DeviceRefusal('hold-needs-release');
  await turn.capture({
    writes: [{ kind: 'incident-close', record: { id, note } }],
    label: turn.book.labelOf(incident),
  });
}

export function createIncidents(core: Core): Incidents {
  const { photos } = core.runtime.ports;
  return {
    open: liveAtPost(core, [], openIncidents),
    drafts: liveAtPost(core, [], draftsAt),
    saveDraft: (fields, draftId) =>
      takeTurn(core, async (turn) => {
        const { id, photoIds, ...before } = draftId
          ? draftOf(turn, draftId)
          : { ...BLANK, id: core.runtime.newRecordId(), photoIds: [] };
        const draft = { ...before, ...fields, id, photoIds };
        await turn.note(withDraft(turn, id, draft));
        return draft;
      }),
    addDraftPhoto: (draftId, jpeg) =>
      takeTurn(core, async (turn) => {
        const draft = draftOf(turn, draftId);
        const photoId = await sealPhoto(core, draft, jpeg);
        await turn.note(withDraft(turn, draftId, { ...draft, photoIds: [...draft.photoIds, photoId] }));
        return photoId;
      }),
    removeDraftPhoto: (draftId, photoId) =>
      takeTurn(core, async (turn) => {
        const draft = draftOf(turn, draftId);
        if (!draft.photoIds.includes(photoId)) return;
        await turn.note(
          withDraft(turn, draftId, { ...draft, photoIds: draft.photoIds.filter((id) => id !== photoId) }),
        );
        await photos.remove(photoId);
      }),
    discardDraft: (draftId) =>
      takeTurn(core, async (turn) => {
        const { photoIds } = draftOf(turn, draftId);
        await turn.note(withDraft(turn, draftId, null));
        await Promise.all(photoIds.map((id) => photos.remove(id)));
      }),
    submit: (draftId) => takeTurn(core, (turn) => submit(turn, draftId)),
    release: (id, entry) => release(core, id, entry),
    close: (id, note) => takeTurn(core, (turn) => close(turn, id, note)),
  };
}
