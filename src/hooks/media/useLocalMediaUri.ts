import { useQuery } from '@tanstack/react-query';
import { useAdapters } from '../../context/AdaptersContext';

export function useLocalMediaUri(fileName: string): string | undefined {
  const { mediaFiles } = useAdapters();
  return useQuery({
    queryKey: ['localMediaUri', fileName],
    queryFn: () => mediaFiles.getUri(fileName),
    networkMode: 'always',
    staleTime: 'static',
  }).data;
}
