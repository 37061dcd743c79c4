import { createStore } from 'zustand/vanilla';

export function createToastStore() {
  const store = createStore(() => ({ toast: null }));

  return {
    ...store,
    showToast: (text, tone = 'success') =>
      store.setState({ toast: { text, tone } }),
    hideToast: () => store.setState({ toast: null }),
  };
}
