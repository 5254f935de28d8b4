/** What browser tests can read from the map, whose pins are pixels on a canvas and not DOM nodes. */
export interface MapProbe {
  /** Returns null unless the pin is drawn. `x` and `y` are page coordinates, and `color` is a canvas pixel. */
  findPin(tagNumber: string): { x: number; y: number; color: string } | null;
  getIsSiteImageDrawn(): boolean;
}

export type MapElement = HTMLElement & { probe?: MapProbe };

export const MAP_TEST_ID = "map-view";
