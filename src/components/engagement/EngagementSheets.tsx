import type { ReportTargetType } from '../../services/api/generated';
import { closeEngagementSheet, useEngagementSheetStore } from '../../stores/engagementSheetStore';
import { Sheet } from '../ui/Sheet';
import { ReportForm } from './ReportForm';
import { ShareOptions } from './ShareOptions';

const REPORT_TITLES: Record<ReportTargetType, string> = {
  post: 'Report this post',
  comment: 'Report this comment',
  message: 'Report this message',
  user: 'Report this fan',
  content: 'Report this story',
};

/** The app's one share sheet and one report sheet, which engagementSheetStore opens. */
export function EngagementSheets() {
  const { openSheet, shareTarget, reportTarget } = useEngagementSheetStore();

  return (
    <>
      {shareTarget && (
        <Sheet title="Share" isOpen={openSheet === 'share'} onClose={closeEngagementSheet}>
          <ShareOptions key={shareTarget.id} target={shareTarget} />
        </Sheet>
      )}
      {reportTarget && (
        <Sheet
          title={REPORT_TITLES[reportTarget.targetType]}
          isOpen={openSheet === 'report'}
          onClose={closeEngagementSheet}
        >
          <ReportForm key={reportTarget.targetId} target={reportTarget} />
        </Sheet>
      )}
    </>
  );
}
