import { sum } from 'd3-array';

import { markup } from '../markup';
import type { Markup } from '../markup';

import { divideWidth, RULE_WIDTH_PX, stackBlocks } from './blocks';
import type { Block } from './blocks';
import { estimateTextHeight, TEXT_STYLES } from './text';
import type { TextStyleName } from './text';

export const CELL_PADDING_PX = { vertical: 2, horizontal: 5 };
const ROW_INSET_PX = 2 * CELL_PADDING_PX.vertical + RULE_WIDTH_PX;

export interface TableColumn {
  /** May contain line breaks. */
  title: string;
  weight: number;
  style: TextStyleName;
  /** For short text. The cells never wrap, so their heights need no estimate. */
  isSingleLine?: boolean;
}

export interface TableRow {
  cells: readonly string[];
  isMuted?: boolean;
  /** Printed below the cells, from the second column to the last. */
  note?: string;
}

/** Rows that can be divided between pages. The heading and header repeat on each page. */
export interface Table {
  heading: Block;
  header: Block;
  rows: readonly Block[];
}

export function createTable(
  heading: Block,
  columns: readonly TableColumn[],
  rows: readonly TableRow[],
  widthPx: number,
): Table {
  const widths = divideWidth(widthPx, columns);
  const textWidths = widths.map((width) => width - 2 * CELL_PADDING_PX.horizontal);

  function createCells(cells: readonly string[], className: string): Block {
    let heightPx = 0;
    const cellContents = columns.map(({ style, isSingleLine }, index): Markup => {
      const text = cells[index] ?? '';
      const cellHeightPx = isSingleLine
        ? TEXT_STYLES[style].lineHeightPx
        : estimateTextHeight(text, style, textWidths[index] ?? 0);
      if (cellHeightPx > heightPx) heightPx = cellHeightPx;
      return markup`<td class="${isSingleLine ? `${style} singleLine` : style}">${text}</td>`;
    });
    return {
      content: markup`<tr class="${className}">${cellContents}</tr>`,
      heightPx: heightPx + ROW_INSET_PX,
    };
  }

  function createRow({ cells, isMuted, note }: TableRow): Block {
    if (!note) return createCells(cells, isMuted ? 'muted' : '');
    const noteWidthPx = widthPx - (widths[0] ?? 0) - 2 * CELL_PADDING_PX.horizontal;
    const noteRow = {
      content: markup`<tr><td></td><td class="small" colspan="${columns.length - 1}">${note}</td></tr>`,
      heightPx: estimateTextHeight(note, 'small', noteWidthPx) + ROW_INSET_PX,
    };
    return stackBlocks([createCells(cells, 'annotated'), noteRow]);
  }

  const headerCells = columns.map(
    ({ title }, index) =>
      markup`<th class="label" style="width:${widths[index] ?? 0}px">${title}</th>`,
  );
  const headerHeights = columns.map(({ title }, index) =>
    sum(title.split('\n'), (line) => estimateTextHeight(line, 'label', textWidths[index] ?? 0)),
  );
  const header = {
    content: markup`<thead><tr>${headerCells}</tr></thead>`,
    heightPx: Math.max(...headerHeights) + ROW_INSET_PX,
  };
  return { heading, header, rows: rows.map(createRow) };
}

export function convertTableToBlock({ heading, header, rows }: Table): Block {
  const body = rows.map((row) => row.content);
  return {
    content: markup`${heading.content}<table>${header.content}<tbody>${body}</tbody></table>`,
    heightPx: sum([heading, header, ...rows], (block) => block.heightPx),
  };
}
