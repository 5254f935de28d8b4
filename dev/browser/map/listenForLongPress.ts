const LONG_PRESS_DURATION_MS = 500;
const MOVE_TOLERANCE_PX = 6;

/** Reports a long press by mouse or touch, in pixels from the element's top left, and cancels the click after it. */
export const listenForLongPress = (
  element: HTMLElement,
  onLongPress: (x: number, y: number) => void,
): void => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let start = { x: 0, y: 0 };
  let wasLongPress = false;

  element.addEventListener("pointerdown", (event) => {
    clearTimeout(timer);
    wasLongPress = false;
    if (!event.isPrimary) return;
    start = { x: event.offsetX, y: event.offsetY };
    timer = setTimeout(() => {
      wasLongPress = true;
      onLongPress(start.x, start.y);
    }, LONG_PRESS_DURATION_MS);
  });
  element.addEventListener("pointermove", (event) => {
    if (Math.hypot(event.offsetX - start.x, event.offsetY - start.y) > MOVE_TOLERANCE_PX) clearTimeout(timer);
  });
  for (const type of ["pointerup", "pointercancel", "pointerleave"]) {
    element.addEventListener(type, () => clearTimeout(timer));
  }
  element.addEventListener("click", (event) => {
    if (wasLongPress) event.stopPropagation();
  });
  element.addEventListener("contextmenu", (event) => event.preventDefault());
};
