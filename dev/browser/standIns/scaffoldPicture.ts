const WIDTH = 1200;
const HEIGHT = 1600;
const GROUND_Y = 1440;
const BAY_WIDTH = 340;
const LIFT_HEIGHT = 330;
const WALL_COLORS = ["#B9744F", "#C9BFAE", "#8E979F"];

const createRange = (count: number): number[] => Array.from({ length: count }, (_, index) => index);

const drawRectangle = (x: number, y: number, width: number, height: number, fill: string): string =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="3" fill="${fill}"/>`;

const drawTube = (x1: number, y1: number, x2: number, y2: number): string =>
  `<g stroke-linecap="round">
    <path d="M${x1 + 22} ${y1 + 18}L${x2 + 22} ${y2 + 18}" stroke="#000" stroke-opacity=".18" stroke-width="16"/>
    <path d="M${x1} ${y1}L${x2} ${y2}" stroke="#59616B" stroke-width="16"/>
    <path d="M${x1 - 2} ${y1 - 2}L${x2 - 2} ${y2 - 2}" stroke="#D5DAE0" stroke-width="7"/>
  </g>`;

/** Draws a facade scaffold. `variant` changes the wall color and the viewpoint. */
export const createScaffoldPictureUrl = (variant: number): string => {
  const standardXs = createRange(5).map((index) => 90 - (variant % 3) * 70 + index * BAY_WIDTH);
  const deckYs = createRange(3).map((index) => GROUND_Y - (index + 1) * LIFT_HEIGHT);
  const [, braceX = 0] = standardXs;
  const shapes = [
    drawRectangle(0, 0, WIDTH, HEIGHT, "#A9CDEB"),
    drawRectangle(0, 220, WIDTH, GROUND_Y, WALL_COLORS[variant % WALL_COLORS.length] ?? "gray"),
    ...deckYs.flatMap((y) => standardXs.map((x) => drawRectangle(x + 95, y + 70, 150, 170, "#33465A"))),
    drawRectangle(0, GROUND_Y - 30, WIDTH, HEIGHT, "#7D7468"),
    ...deckYs.flatMap((y, index) => [
      drawRectangle(0, y - 44, WIDTH, 38, "#D8A85B"),
      ...[0, 100, 190].map((rise) => drawTube(0, y - rise, WIDTH, y - rise)),
      drawTube(braceX + (index % 2) * BAY_WIDTH, y + LIFT_HEIGHT, braceX + ((index + 1) % 2) * BAY_WIDTH, y),
    ]),
    ...standardXs.flatMap((x) => [
      drawRectangle(x - 70, GROUND_Y, 140, 24, "#B88A48"),
      drawTube(x, 160, x, GROUND_Y),
      ...deckYs.map((y) => drawRectangle(x - 17, y - 15, 34, 30, "#3B4149")),
    ]),
  ];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${shapes.join("")}</svg>`;
  return `data:image/svg+xml,${encodeURIComponent(svg)}`;
};
