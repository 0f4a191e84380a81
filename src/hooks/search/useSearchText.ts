import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { addRecentSearch } from '../../stores/recentSearchStore';

const DEBOUNCE_DELAY_MS = 200;

/** text is what the field shows. query is the trimmed text, once the typing pauses. */
export function useSearchText(initialText = '') {
  const navigation = useNavigation();
  const [text, setText] = useState(initialText);
  const [query, setQuery] = useState(initialText.trim());
  const scheduleQuery = useDebouncedCallback(setQuery, DEBOUNCE_DELAY_MS);

  // The screen loses focus when a result opens, which shows that the query was a finished one.
  useEffect(
    () => navigation.addListener('blur', () => addRecentSearch(query)),
    [navigation, query],
  );

  function changeText(newText: string) {
    setText(newText);
    scheduleQuery(newText.trim());
    if (newText === '') scheduleQuery.flush();
  }

  function submitText(newText: string) {
    changeText(newText);
    scheduleQuery.flush();
    addRecentSearch(newText.trim());
    Keyboard.dismiss();
  }

  return { text, query, changeText, submitText };
}
