import { API_URL } from './addresses';

const LONG_FIELDS = {
  name: 'TOMORROW X TOGETHER Unit',
  koreanName: '투모로우바이투게더 스페셜 유닛',
  title: '어느날 머리에서 뿔이 자랐다 (CROWN) [Japanese Anniversary Version] 스페셜 에디션',
  hashtags: ['투모로우바이투게더_월드투어_서울_앙코르_콘서트', 'AnniversaryLiveStream'],
  entryCount: 1_204_310,
  followerCount: 12_480_000,
};

export const LONG_CONTENT_ITEM_FIELDS = {
  title: '투모로우바이투게더, 데뷔 후 첫 스타디움 월드투어 서울 앙코르 공연 전 회차 전석 매진 기록',
  sourceName: 'The International K-Pop Correspondents’ Daily',
  artistIds: ['txt', 'le-sserafim', 'stray-kids', 'twice'],
  additionalSourceCount: 12,
  likeCount: 128_400,
  commentCount: 20_000,
};

/** Replaces the names, titles and counts of every API response with long ones. */
export function lengthenResponseText(page) {
  return page.route(`${API_URL}/**`, async route => {
    if (route.request().resourceType() !== 'xhr') return route.fallback();
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) => LONG_FIELDS[key] ?? value);
    return route.fulfill({ response, json });
  });
}
