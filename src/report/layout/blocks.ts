import { max, sum } from 'd3-array';

import { markup } from '../markup';
import type { Markup } from '../markup';

import { estimateTextHeight } from './text';
import type { TextStyleName } from './text';

export const SECTION_GAP_PX = 14;
export const COLUMN_GAP_PX = 12;
export const PANEL_PADDING_PX = 8;
export const RULE_WIDTH_PX = 1;

/** Content that stays on one page, with an upper estimate of its height. */
export interface Block {
  content: Markup;
  heightPx: number;
}

export interface Column {
  /** The column's share of the width, relative to the other columns' weights. */
  weight: number;
  createBlock: (widthPx: number) => Block;
}

const EMPTY_BLOCK: Block = { content: markup``, heightPx: 0 };

/** Empty text takes no space. */
export function createText(text: string, style: TextStyleName, widthPx: number): Block {
  if (text === '') return EMPTY_BLOCK;
  return {
    content: markup`<p class="${style}">${text}</p>`,
    heightPx: estimateTextHeight(text, style, widthPx),
  };
}

export function createGap(heightPx: number): Block {
  return { content: markup`<div style="height:${heightPx}px"></div>`, heightPx };
}

export function stackBlocks(blocks: readonly Block[]): Block {
  return {
    content: markup`${blocks.map((block) => block.content)}`,
    heightPx: sum(blocks, (block) => block.heightPx),
  };
}

export function divideWidth(widthPx: number, columns: readonly { weight: number }[]): number[] {
  const totalWeight = sum(columns, (column) => column.weight);
  return columns.map(({ weight }) => Math.floor((widthPx * weight) / totalWeight));
}

export function createColumns(columns: readonly Column[], widthPx: number, className = ''): Block {
  const widths = divideWidth(widthPx - COLUMN_GAP_PX * (columns.length - 1), columns);
  const blocks = columns.map((column, index) => column.createBlock(widths[index] ?? 0));
  const cells = blocks.map(
    ({ content }, index) => markup`<div style="width:${widths[index] ?? 0}px">${content}</div>`,
  );
  return {
    content: markup`<div class="columns ${className}">${cells}</div>`,
    heightPx: max(blocks, (block) => block.heightPx) ?? 0,
  };
}

/** A tinted box with a border, which stays visible on a black-and-white printer. */
export function createPanel(createBlock: Column['createBlock'], widthPx: number): Block {
  const insetPx = 2 * (PANEL_PADDING_PX + RULE_WIDTH_PX);
  const { content, heightPx } = createBlock(widthPx - insetPx - PANEL_PADDING_PX);
  return { content: markup`<div class="panel">${content}</div>`, heightPx: heightPx + insetPx };
}

/** A section's title with the space above it, and a caption at the right. */
export function createHeading(title: string, caption: string, widthPx: number): Block {
  const columns: Column[] = [
    { weight: 4, createBlock: (width) => createText(title, 'heading', width) },
    { weight: 5, createBlock: (width) => createText(caption, 'caption', width) },
  ];
  return stackBlocks([
    createGap(SECTION_GAP_PX),
    createColumns(columns, widthPx, 'spread'),
    createGap(4),
  ]);
}
