/**
 * Toasts on screen. News replaces older news; an error stays for its full time.
 */
export default function toastSlice(set) {
  let lastId = 0;

  const show = (tone) => (text) => {
    lastId += 1;
    const toast = { id: lastId, text, tone };
    const outlives = (shown) => shown.tone === 'error' && shown.text !== text;
    set(({ toasts }) => ({ toasts: [...toasts.filter(outlives), toast] }));
  };

  const dismiss = (isDone) =>
    set(({ toasts }) => ({ toasts: toasts.filter((toast) => !isDone(toast)) }));

  return {
    toasts: [],
    showNews: show('news'),
    showError: show('error'),
    dismissToast: (id) => dismiss((toast) => toast.id === id),
    dismissNews: () => dismiss((toast) => toast.tone === 'news'),
  };
}
