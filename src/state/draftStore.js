import { createStore } from 'zustand/vanilla';
import { reduceDraft } from '../domain/draft/draftReducer';
import { INITIAL_DRAFT } from '../domain/draft/draftState';

export function createDraftStore() {
  const { setState, ...store } = createStore(() => INITIAL_DRAFT);

  return {
    ...store,

    /** Returns whether the reducer accepted `action`. */
    dispatch(action) {
      const draft = store.getState();
      const nextDraft = reduceDraft(draft, action);
      setState(nextDraft, true);
      return nextDraft !== draft;
    },
  };
}
