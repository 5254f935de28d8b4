export const inspectionReasons = {};
