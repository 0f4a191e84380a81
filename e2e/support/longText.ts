import { API_URL } from './addresses';

const LONG_FIELDS = {
  name: 'TOMORROW X TOGETHER Unit',
  koreanName: '투모로우바이투게더 스페셜 유닛',
  title: '어느날 머리에서 뿔이 자랐다 (CROWN) [Japanese Anniversary Version] 스페셜 에디션',
  hashtags: ['투모로우바이투게더_월드투어_서울_앙코르_콘서트', 'AnniversaryLiveStream'],
  entryCount: 1_204_310,
  followerCount: 12_480_000,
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
