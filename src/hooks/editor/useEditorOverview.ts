import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getEditorOverviewOptions } from '../../services/api/generated/@tanstack/react-query.gen';

/** Loads again each time the editor returns from one of its tasks. */
export function useEditorOverview() {
  return useQuery({ ...getEditorOverviewOptions(), staleTime: 0, enabled: useIsFocused() });
}
