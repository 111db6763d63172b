import {useState} from 'react';
import {useDebounce} from 'use-debounce';

const SEARCH_DELAY_MS = 200;

/** `text` follows each keystroke, and `search` follows it once typing pauses. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [search] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  return {text, setText, search};
}
