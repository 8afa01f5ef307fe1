import { DOUBLE_TAP, type Point } from './doubleTap';

/** An unseen disc, so that the second click reaches no link or field either. */
export function shield({ x, y }: Point) {
  const { radius, ms } = DOUBLE_TAP;
  const disc = document.createElement('div');
  disc.style.cssText = `position: fixed; z-index: 2147483647; cursor: pointer;
    left: ${x - scrollX - radius}px; top: ${y - scrollY - radius}px;
    padding: ${radius}px; border-radius: 50%; touch-action: manipulation;
    -webkit-tap-highlight-color: transparent`;
  // The focus stays where the first click put it.
  disc.onmousedown = (event) => event.preventDefault();
  document.body.append(disc);
  // Unlike a timer, this starts at the next frame, however long that takes.
  disc.animate(null, ms).onfinish = () => disc.remove();
}

export const isShielded = undefined;
