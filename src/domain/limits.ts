/** Limits that both the app and the server enforce. */
export const LIMITS = {
  crewCount: 100,
  columnCount: 100,
  laborLineCount: 1000,
  extraCount: 100,
  touchedTagCount: 100,
  checklistItemCount: 200,
  photosPerItemCount: 5,
  /** Descriptions and problem notes, in characters. */
  descriptionLength: 300,
  /** Checklist notes and review comments, in characters. */
  commentLength: 1000,
  /** Names, codes, sizes and units, in characters. */
  nameLength: 120,
  signaturePathLength: 2048,
} as const;
