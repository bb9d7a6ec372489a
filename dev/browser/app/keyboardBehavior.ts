const TOGGLE_SELECTOR = '[role="checkbox"], [role="radio"], [role="switch"]';
const SUGGESTIONS_SELECTOR = '[role="group"]:has([data-testid="button-suggestion"])';

/** react-native-web ignores `submitBehavior`, with which Return closes a multiline input. */
function blurOnDoneKey(): void {
  document.addEventListener(
    'keydown',
    (event) => {
      const { target, key } = event;
      if (!(target instanceof HTMLTextAreaElement) || target.enterKeyHint !== 'done') return;
      if (key !== 'Enter') return;
      event.preventDefault();
      target.blur();
    },
    { capture: true },
  );
}

/** react-native-web presses only buttons with Space. */
function toggleOnSpaceKey(): void {
  document.addEventListener('keydown', (event) => {
    const { target, key } = event;
    if (key !== ' ' || !(target instanceof HTMLElement) || !target.matches(TOGGLE_SELECTOR)) return;
    event.preventDefault();
    target.click();
  });
}

/** Suggestions unmount when their input is blurred, so tabbing into one would lose the focus. */
function skipSuggestionsOnTabKey(): void {
  document.addEventListener(
    'keydown',
    ({ key }) => {
      if (key === 'Tab') document.querySelector(SUGGESTIONS_SELECTOR)?.setAttribute('inert', '');
    },
    { capture: true },
  );
}

export function installKeyboardBehavior(): void {
  blurOnDoneKey();
  toggleOnSpaceKey();
  skipSuggestionsOnTabKey();
}
