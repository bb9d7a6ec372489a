const CONTROL_SELECTOR = '[role="button"], [role="checkbox"], [role="radio"]';
const SCREEN_SELECTOR = '[data-testid^="screen-"]';

function findClosest({ target }: Event, selector: string): Element | null {
  return target instanceof Element ? target.closest(selector) : null;
}

/**
 * On a phone, pressing a control leaves the focus in a text input. A browser moves it on mouse
 * down, and whatever a blur shows or hides would move the control away before mouse up.
 */
function keepInputFocusOnPress(): void {
  document.addEventListener(
    'mousedown',
    (event) => {
      const isEditingText = document.activeElement?.matches('input, textarea');
      if (isEditingText && findClosest(event, CONTROL_SELECTOR)) event.preventDefault();
    },
    { capture: true },
  );
}

/**
 * On a phone, `useDoubleTapGuard` drops a second tap that lands on another control. It needs the
 * timestamp of a touch, which a click lacks.
 */
function confineDoubleClickToScreen(): void {
  let firstClickScreen: Element | null = null;
  document.addEventListener(
    'click',
    (event) => {
      const screen = findClosest(event, SCREEN_SELECTOR);
      if (event.detail <= 1) firstClickScreen = screen;
      else if (screen !== firstClickScreen) event.stopPropagation();
    },
    { capture: true },
  );
}

export function emulateTouchBehavior(): void {
  keepInputFocusOnPress();
  confineDoubleClickToScreen();
}
