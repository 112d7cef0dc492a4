const MAX_UNDO_STEP_COUNT = 200;

export interface DraftHistory<Draft> {
  draft: Draft;
  previousDrafts: Draft[];
  /** The draft that the latest finished recording produced. */
  recordedDraft?: Draft;
}

/** Applies `changes` to the draft as one undo step. */
export function commitDraft<State extends DraftHistory<object>>(
  state: State,
  changes: Partial<State['draft']>,
): State {
  return {
    ...state,
    draft: { ...state.draft, ...changes },
    previousDrafts: [...state.previousDrafts, state.draft].slice(
      -MAX_UNDO_STEP_COUNT,
    ),
  };
}

export function markDraftRecorded<State extends DraftHistory<object>>(
  state: State,
): State {
  return { ...state, recordedDraft: state.draft };
}

export function undoDraft<State extends DraftHistory<object>>(
  state: State,
): State {
  return {
    ...state,
    draft: state.previousDrafts.at(-1) ?? state.draft,
    previousDrafts: state.previousDrafts.slice(0, -1),
  };
}
