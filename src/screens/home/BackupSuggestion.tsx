export function BackupSuggestion(): null {
  return null;
}
