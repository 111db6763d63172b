import {Keyboard} from 'react-native';
import {create} from 'zustand';

export const useSheetStore = create(() => ({sheet: null}));

let nextSheetId = 0;

/**
 * Shows `<Content {...props} onClose />` in a bottom sheet. Once the sheet has closed, resolves to
 * the argument of `onClose`, or to undefined when the user dismissed it.
 */
export function openSheet(Content, props) {
  Keyboard.dismiss();
  useSheetStore.getState().sheet?.resolveSheet();
  return new Promise(resolve => {
    const id = nextSheetId++;
    function resolveSheet(result) {
      useSheetStore.setState(state => (state.sheet?.id === id ? {sheet: null} : state));
      resolve(result);
    }
    useSheetStore.setState({sheet: {id, Content, props, resolveSheet}});
  });
}
