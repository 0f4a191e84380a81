import { fireEvent, screen } from '@testing-library/react-native';
import { SourceLine } from '../../src/components/content/SourceLine';
import { HomeScreen } from '../../src/screens/home/HomeScreen';
import { apiMock, buildPage } from '../apiMock';
import { buildContentItem } from '../factories/content';
import { signInAsFan } from '../session';
import { countCommits } from './countCommits';

// Every render of a card renders its SourceLine.
jest.mock('../../src/components/content/SourceLine', () => ({ SourceLine: jest.fn(() => null) }));

const firstPage = Array.from({ length: 20 }, () => buildContentItem());
const secondPage = Array.from({ length: 20 }, () => buildContentItem());

function getRenderedFirstPageIds() {
  const renderedIds = SourceLine.mock.calls.map(([{ item }]) => item.id);
  return firstPage.map(item => item.id).filter(id => renderedIds.includes(id));
}

function likeFirstCard() {
  SourceLine.mockClear();
  fireEvent.press(screen.getAllByLabelText(/^Like,/)[0]);
}

beforeEach(() => {
  signInAsFan();
  apiMock.onGet('/feed').reply(200, buildPage(firstPage));
  apiMock.onPost('/likes').reply(200, { isLiked: true, likeCount: 1 });
});

test('a like renders one card', async () => {
  const commitCount = await countCommits(HomeScreen, undefined, likeFirstCard);

  expect(getRenderedFirstPageIds()).toEqual([firstPage[0].id]);
  expect(commitCount).toBeLessThanOrEqual(2);
});

test('a new page renders no earlier card', async () => {
  let sendSecondPage;
  apiMock
    .onGet('/feed')
    .reply(({ params }) =>
      params.cursor
        ? new Promise(resolve => (sendSecondPage = () => resolve([200, buildPage(secondPage)])))
        : [200, buildPage(firstPage, 'cursor')],
    );

  const commitCount = await countCommits(HomeScreen, undefined, () => {
    SourceLine.mockClear();
    sendSecondPage();
  });

  expect(SourceLine).toHaveBeenCalled();
  expect(getRenderedFirstPageIds()).toEqual([]);
  expect(commitCount).toBeLessThanOrEqual(4);
});
