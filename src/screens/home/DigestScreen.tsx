import { useEffect } from 'react';
import { DigestSections } from '../../components/home/DigestSections';
import { DigestSkeleton } from '../../components/home/DigestSkeleton';
import { QueryView } from '../../components/ui/QueryView';
import { Screen } from '../../components/ui/Screen';
import { useDigest } from '../../hooks/home/useDigest';
import { markDigestRead } from '../../stores/absenceStore';
import type { ScreenProps } from '../../types/navigation';

export function DigestScreen({ route }: ScreenProps<'Digest'>) {
  const { since } = route.params;
  const query = useDigest(since);

  useEffect(() => {
    if (query.isSuccess) markDigestRead();
  }, [query.isSuccess]);

  return (
    <Screen title="While you were away">
      <QueryView
        query={query}
        skeleton={<DigestSkeleton />}
        failureTitle="Couldn’t load your highlights"
      >
        {sections => <DigestSections sections={sections} since={since} />}
      </QueryView>
    </Screen>
  );
}
