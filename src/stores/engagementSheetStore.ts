import { create } from 'zustand';
import type { CreateReportInput, TargetInput } from '../services/api/generated';
import type { EngagementTarget } from '../services/api/targetCache';
import { buildAppLink } from '../services/links';

export type ReportTarget = Pick<CreateReportInput, 'targetType' | 'targetId'>;

export interface ShareRequest {
  reference: TargetInput;
  link: { title: string; url: string };
}

/** A sheet keeps its subject after it closes, so that it has content while it slides away. */
interface EngagementSheetState {
  openSheet: 'share' | 'report' | null;
  shareRequest?: ShareRequest;
  reportTarget?: ReportTarget;
}

export const useEngagementSheetStore = create<EngagementSheetState>(() => ({ openSheet: null }));

function buildShareRequest(target: EngagementTarget): ShareRequest {
  if ('author' in target) {
    const title = `@${target.author.handle} on Fanchant`;
    return {
      reference: { targetType: 'post', targetId: target.id },
      link: { title, url: buildAppLink(`posts/${target.id}`) },
    };
  }
  const url =
    target.sourceType === 'editorial' ? buildAppLink(`articles/${target.id}`) : target.url;
  return {
    reference: { targetType: 'content', targetId: target.id },
    link: { title: target.title, url },
  };
}

export function openShareSheet(target: EngagementTarget): void {
  useEngagementSheetStore.setState({ openSheet: 'share', shareRequest: buildShareRequest(target) });
}

export function openReportSheet(reportTarget: ReportTarget): void {
  useEngagementSheetStore.setState({ openSheet: 'report', reportTarget });
}

export function closeEngagementSheet(): void {
  useEngagementSheetStore.setState({ openSheet: null });
}
