import { paginateSections } from '../layout/paginate';
import { markup } from '../markup';

const PAGE_HEIGHT_PX = 100;

function buildBlock(text, heightPx) {
  return { content: markup`${text}`, heightPx };
}

/** The heading `H` and the header `h` take 20 px together. Rows are numbered from 1. */
function buildTable(rowHeights) {
  const rows = rowHeights.map((heightPx, index) => buildBlock(index + 1, heightPx));
  return { heading: buildBlock('H', 10), header: buildBlock('h', 10), rows };
}

function readPages(sections) {
  return paginateSections(sections, PAGE_HEIGHT_PX).map((blocks) =>
    blocks.map((block) => block.content.html.replace(/<[^>]*>/g, '')).join(''),
  );
}

it('moves a block that does not fit to the next page', () => {
  expect(readPages([buildBlock('A', 60), buildBlock('B', 40), buildBlock('C', 1)])).toEqual([
    'AB',
    'C',
  ]);
});

it('repeats the heading and header on each page of a table', () => {
  expect(readPages([buildBlock('A', 20), buildTable(Array(8).fill(20))])).toEqual([
    'AHh123',
    'Hh4567',
    'Hh8',
  ]);
});

it('starts a table on the next page when fewer than three rows fit', () => {
  expect(readPages([buildBlock('A', 40), buildTable([20, 20, 20])])).toEqual(['A', 'Hh123']);
});

it('gives tall rows a page each', () => {
  expect(readPages([buildTable([70, 70, 70])])).toEqual(['Hh1', 'Hh2', 'Hh3']);
});

it('omits a table without rows', () => {
  expect(readPages([buildBlock('A', 10), buildTable([])])).toEqual(['A']);
});
