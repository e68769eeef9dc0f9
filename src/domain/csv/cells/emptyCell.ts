const EMPTY_PATTERN = /^(?:[-–—ー－_./]*|null|nil|none|undefined|nan|#?n\/a|na)\0*$/i;

/** Whether the cell is blank or holds a placeholder such as `-` or `null`. */
export function isEmptyCell(text: string): boolean {
  return text === '' || EMPTY_PATTERN.test(text.trim());
}
