import type { Page } from '@playwright/test';

/** Lists the accessibility, overflow and translation defects of the rendered screen. */
export const auditScreen = (page: Page) => page.evaluate(findDefects);

/** Runs in the page, so it can use nothing from this module's scope. */
function findDefects() {
  const MIN_TARGET_SIZE = 44;
  const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'switch', 'checkbox', 'link', 'slider']
    .map(role => `[role=${role}]`)
    .concat('input', 'textarea')
    .join();
  // An i18n key, a snake_case enum value, an interpolation or a missing value.
  const RAW_VALUE =
    /(?<![\w@./-])([a-z]{3,}[A-Za-z]*(\.[a-z]\w+)*\.(?!com\b|org\b|csv\b)[a-z]\w{2,}|[a-z]+(_[a-z]+)+|undefined|null|NaN)(?![\w@/-])|\{\{|\[object/;

  const queryRendered = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden=true], .notification'),
    );
  const getName = (element: HTMLElement) =>
    (element.ariaLabel ?? element.innerText).replace(/\p{Private_Use}/gu, '').trim();

  function auditControl(control: HTMLElement) {
    const name = getName(control);
    if (!name) return [`No accessible name: ${control.outerHTML.slice(0, 120)}`];
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) >= MIN_TARGET_SIZE) return [];
    return [`Target of ${Math.round(width)} x ${Math.round(height)}: ${name}`];
  }

  /** Compares the text with every enclosing surface, up to a horizontal scroll view. */
  function isOverflowing(text: HTMLElement) {
    const { left, right } = text.getBoundingClientRect();
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, backgroundColor } = getComputedStyle(parent);
      if (overflowX === 'auto' || overflowX === 'scroll') return false;
      if (backgroundColor === 'rgba(0, 0, 0, 0)') continue;
      const bounds = parent.getBoundingClientRect();
      if (left < bounds.left - 1 || right > bounds.right + 1) return true;
    }
    return false;
  }

  function auditText(text: HTMLElement) {
    return [
      ...(isOverflowing(text) ? [`Horizontal overflow: ${text.innerText}`] : []),
      ...(RAW_VALUE.test(text.innerText) ? [`Raw value: ${text.innerText}`] : []),
    ];
  }

  const defects = [
    ...queryRendered(CONTROL_SELECTOR).flatMap(auditControl),
    ...queryRendered('[dir=auto]:not(input, textarea)').flatMap(auditText),
    ...queryRendered('[aria-label]')
      .filter(element => RAW_VALUE.test(getName(element)))
      .map(element => `Raw value in a label: ${getName(element)}`),
  ];
  return [...new Set(defects)];
}
