import type { Block } from './blocks';
import { convertTableToBlock } from './table';
import type { Table } from './table';

/** A table starts on a page only if this many of its rows fit there. */
const MIN_LEADING_ROW_COUNT = 3;

export type Section = Block | Table;

/** A table without rows is not printed. */
export function getSectionHeight(section: Section): number {
  if (!('rows' in section)) return section.heightPx;
  return section.rows.length === 0 ? 0 : convertTableToBlock(section).heightPx;
}

/**
 * Returns the blocks of each page. Pages are divided here and not by the print engine, because
 * WebKit repeats neither a table's header nor a page header.
 */
export function paginateSections(sections: readonly Section[], pageHeightPx: number): Block[][] {
  const pages: Block[][] = [];
  let freeHeightPx = 0;

  function reserveHeight(heightPx: number): void {
    if (heightPx <= freeHeightPx) return;
    pages.push([]);
    freeHeightPx = pageHeightPx;
  }

  function addBlock(block: Block): void {
    reserveHeight(block.heightPx);
    pages.at(-1)?.push(block);
    freeHeightPx -= block.heightPx;
  }

  function addTable(table: Table): void {
    const repeatedHeightPx = table.heading.heightPx + table.header.heightPx;
    let rows: Block[] = [];
    let heightPx = repeatedHeightPx;
    for (const row of table.rows) {
      const maxHeightPx = rows.length >= MIN_LEADING_ROW_COUNT ? freeHeightPx : pageHeightPx;
      if (rows.length > 0 && heightPx + row.heightPx > maxHeightPx) {
        addBlock(convertTableToBlock({ ...table, rows }));
        rows = [];
        heightPx = repeatedHeightPx;
      }
      rows.push(row);
      heightPx += row.heightPx;
      reserveHeight(heightPx);
    }
    if (rows.length > 0) addBlock(convertTableToBlock({ ...table, rows }));
  }

  for (const section of sections) {
    if ('rows' in section) addTable(section);
    else addBlock(section);
  }
  return pages.filter((blocks) => blocks.length > 0);
}
