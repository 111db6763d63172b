import {create} from 'zustand';

export const useToastStore = create(() => ({toast: null}));

/** `toast` is `{message, tone?, action?: {label, onPress}}`. It replaces any visible toast. */
export function displayToast(toast) {
  useToastStore.setState({toast});
  return toast;
}

/** Hides `toast` unless another has replaced it. */
export function dismissToast(toast) {
  useToastStore.setState(state => (state.toast === toast ? {toast: null} : state));
}
