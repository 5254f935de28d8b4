export const MEDIA_MODES = ["normal", "slow", "refusing"] as const;

export type MediaMode = (typeof MEDIA_MODES)[number];

/** A `mode` other than `normal` overrides the server's mode for this URL only. */
export const getFakeMediaUrl = (serverUrl: string, key: string, mode: MediaMode = "normal"): string =>
  `${serverUrl}/media/${key}${mode === "normal" ? "" : `?mode=${mode}`}`;
