import { createStore } from 'zustand/vanilla';

export function createMessengerStore({ messenger }) {
  // False until a check says otherwise, so that the notice never flashes.
  const store = createStore(() => ({ isMissing: false }));

  async function checkInstalled() {
    const isInstalled = await messenger.isInstalled();
    store.setState({ isMissing: !isInstalled });
    return isInstalled;
  }

  return {
    ...store,
    checkInstalled,

    /** Resolves to whether the messenger opened with `text`. */
    async handOffText(text) {
      if (!(await checkInstalled())) {
        return false;
      }
      try {
        await messenger.send(text);
        return true;
      } catch {
        store.setState({ isMissing: true });
        return false;
      }
    },
  };
}
