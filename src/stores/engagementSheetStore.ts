import { create } from 'zustand';
import type { CreateReportInput } from '../services/api/generated';
import type { EngagementTarget } from '../services/api/targetCache';

export type ReportTarget = Pick<CreateReportInput, 'targetType' | 'targetId'>;

/** A sheet keeps its target after it closes, so that it has content while it slides away. */
interface EngagementSheetState {
  openSheet: 'share' | 'report' | null;
  shareTarget?: EngagementTarget;
  reportTarget?: ReportTarget;
}

export const useEngagementSheetStore = create<EngagementSheetState>(() => ({ openSheet: null }));

export function openShareSheet(shareTarget: EngagementTarget): void {
  useEngagementSheetStore.setState({ openSheet: 'share', shareTarget });
}

export function openReportSheet(reportTarget: ReportTarget): void {
  useEngagementSheetStore.setState({ openSheet: 'report', reportTarget });
}

export function closeEngagementSheet(): void {
  useEngagementSheetStore.setState({ openSheet: null });
}
