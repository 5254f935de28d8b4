const BOX = { left: 24, width: 220, baseline: 80 };
const POINTS_PER_LOOP = 16;
const MAX_LOOP_COUNT = 8;

const getLoopHeight = (letter: string): number => {
  if (letter !== letter.toLowerCase()) return 58;
  if ("bdfhklt".includes(letter)) return 42;
  return "gjpqyz".includes(letter) ? -26 : 14 + (letter.charCodeAt(0) % 8);
};

/** Returns a cursive-looking SVG path in a 300 × 120 box, with one loop for each letter of the name. */
export const buildSignaturePath = (name: string): string => {
  const letters = [
    ...name
      .split(" ")
      .map((word) => word.slice(0, 4))
      .join(""),
  ].slice(0, MAX_LOOP_COUNT);
  const loopWidth = BOX.width / MAX_LOOP_COUNT;
  const slant = (name.charCodeAt(0) % 7) / 10 - 0.05;
  const tallCurl = 5 + (name.charCodeAt(1) % 4) * 4;
  const points = letters.flatMap((letter, letterIndex) => {
    const height = getLoopHeight(letter);
    const curl = Math.abs(height) > 24 ? tallCurl : 2 + (letter.charCodeAt(0) % 6);
    return Array.from({ length: POINTS_PER_LOOP }, (_, pointIndex) => {
      const progress = pointIndex / POINTS_PER_LOOP;
      const angle = 2 * Math.PI * progress;
      const rise = (height * (1 - Math.cos(angle))) / 2;
      const x = BOX.left + (letterIndex + progress) * loopWidth + curl * Math.sin(angle) + slant * rise;
      return `${Math.round(x)} ${Math.round(BOX.baseline - rise - letterIndex)}`;
    });
  });
  const endX = Math.round(BOX.left + letters.length * loopWidth);
  const endY = BOX.baseline - letters.length;
  return `M${[...points, `${endX} ${endY}`, `${endX + 16} ${endY - 3}`, `${endX + 34} ${endY - 12}`].join("L")}`;
};
