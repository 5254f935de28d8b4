export const FAKE_SERVICES_PORT = 9400;
export const FAKE_SERVICES_URL = `http://127.0.0.1:${FAKE_SERVICES_PORT}`;

export const MEDIA_MODES = ["normal", "slow", "refusing"] as const;

export type MediaMode = (typeof MEDIA_MODES)[number];

/** A `mode` other than `normal` overrides the server's mode for this URL only. */
export const getFakeMediaUrl = (serverUrl: string, key: string, mode: MediaMode = "normal"): string =>
  `${serverUrl}/media/${key}${mode === "normal" ? "" : `?mode=${mode}`}`;
