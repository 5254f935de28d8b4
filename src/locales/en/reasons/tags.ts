export const tagReasons = {};
