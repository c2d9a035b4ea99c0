import type { Page } from 'playwright-core';

/**
 * Enlarges all text as a phone's accessibility setting does, where the app caps its two largest
 * styles at 1.2.
 */
export const enlargeText = (page: Page, factor: number) =>
  page.evaluate((by) => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto], input, textarea')].filter(
      (text) => !text.closest('[aria-hidden]'),
    );
    const sizes = texts
      .map((text) => getComputedStyle(text))
      .map(({ fontSize, lineHeight }) => [parseFloat(fontSize), parseFloat(lineHeight)]);
    texts.forEach((text, index) => {
      const [size, leading] = sizes[index] as [number, number];
      const scale = size >= 36 ? 1.2 : by;
      text.dataset.styleBefore = text.style.cssText;
      Object.assign(text.style, {
        fontSize: `${size * scale}px`,
        lineHeight: leading ? `${leading * scale}px` : 'normal',
      });
    });
  }, factor);

export const restoreText = (page: Page) =>
  page.evaluate(() => {
    for (const text of document.querySelectorAll<HTMLElement>('[data-style-before]')) {
      text.style.cssText = text.dataset.styleBefore!;
      delete text.dataset.styleBefore;
    }
  });

/**
 * Texts that leave the screen or their own box, or were not translated, and controls too small for
 * a thumb.
 */
export const layoutFaults = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const visible = (selector: string) =>
      [...document.querySelectorAll<HTMLElement>(selector)].filter((element) =>
        element.checkVisibility(),
      );
    const cutOff = visible('[dir=auto]').filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return left < 0 || right > innerWidth + 0.5 || text.scrollWidth > text.clientWidth + 1;
    });
    const small = visible('[role=button], [role=radio], [role=checkbox], input, textarea').filter(
      (control) => Math.min(control.offsetWidth, control.offsetHeight) < 48,
    );
    return [
      ...cutOff.map((text) => `cut off: ${text.innerText}`),
      ...small.map((control) => `too small: ${control.ariaLabel}`),
      ...(document.body.innerText.match(/\[missing.*|%\{.*|undefined|NaN/g) ?? []),
    ];
  });
