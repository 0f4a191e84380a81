import { callApi, createFan, pressButton, signInThroughApi } from './support/accounts';
import { expect, test } from './support/capture';
import { openEditorTool } from './support/editor';
import { createReportedFan } from './support/moderation';
import { failRequests } from './support/network';

const SUSPENSION_REASON =
  '콘서트 티켓을 웃돈을 받고 되파는 글을 여러 번 올려 이용이 정지되었습니다';

async function createSuspendedFan() {
  const fan = await createReportedFan();
  await callApi(await signInThroughApi('editor'), 'POST', `/editor/reports/${fan.id}/suspend`, {
    reason: SUSPENSION_REASON,
  });
  return fan;
}

test('reports', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Reports');
  await expect(page.getByText('@cheap_tix_4u').first()).toBeVisible();
  await capture('editor-reports');
  await captureStates('editor-reports', ['listReportGroups'], { emptyText: 'No open reports' });
});

test('a reported post', async ({ page, capture }) => {
  await openEditorTool(page, 'Reports');
  await page
    .getByRole('button', { name: /reported (image|video)$/ })
    .first()
    .scrollIntoViewIfNeeded();
  await capture('editor-reports-post');

  await page.getByRole('button', { name: 'Suspend', exact: true }).first().click();
  await capture('editor-suspension-form');
});

test('suspended fans', async ({ page, capture, captureStates }) => {
  const fan = await createSuspendedFan();
  await openEditorTool(page, 'Suspended fans');
  await expect(page.getByText(fan.handle)).toBeVisible();
  await capture('editor-suspensions');
  await captureStates('editor-suspensions', ['listSuspensions'], {
    emptyText: 'Nobody is suspended',
  });
});

test('blocked terms', async ({ page, capture, captureStates }) => {
  await openEditorTool(page, 'Blocked terms');
  await expect(page.getByRole('button', { name: /^Allow/ }).first()).toBeVisible();
  await capture('editor-blocked-terms');

  await pressButton(page, 'New term');
  await capture('editor-blocked-term-form');

  await pressButton(page, 'Back');
  await captureStates('editor-blocked-terms', ['listBlockedTerms'], {
    emptyText: 'No blocked terms',
  });
});

test('a form after a failed submit', async ({ page, capture }) => {
  await openEditorTool(page, 'Blocked terms');
  await pressButton(page, 'New term');
  await page.getByLabel('Word or phrase').fill('대리 티켓팅');
  await failRequests(page, /^\/editor\/blocked-terms$/);
  await pressButton(page, 'Block');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('editor-form-submit-failed');

  await pressButton(page, 'Back');
  await capture('editor-form-discard');
});

test('feedback', async ({ page, capture, captureStates }) => {
  await callApi(await createFan({ handlePrefix: 'lightstick_no' }), 'POST', '/feedback', {
    text: '카탈로그에 인디 밴드도 추가해 주시면 정말 좋겠어요. 목록을 보내 드릴까요?',
    replyEmail: 'lightstick.collector.seoul@example.com',
  });
  await openEditorTool(page, 'Feedback');
  await expect(page.getByRole('button', { name: /^Reply/ }).first()).toBeVisible();
  await capture('editor-feedback');
  await captureStates('editor-feedback', ['listFeedback'], { emptyText: 'No feedback yet' });
});

test('audit log', async ({ page, capture, captureStates }) => {
  await createSuspendedFan();
  await openEditorTool(page, 'Audit log');
  await expect(page.getByText('Suspended author').first()).toBeVisible();
  await capture('editor-audit-log');
  await captureStates('editor-audit-log', ['listAuditEntries'], {
    emptyText: 'Nothing logged yet',
  });
});
