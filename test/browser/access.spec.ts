import { expect, test } from '@playwright/test';
import { source as axeSource } from 'axe-core';

import { tour } from './tour';
import { en } from '../../src/i18n/en/messages';
import { zh } from '../../src/i18n/zh/messages';

// Accessibility, on every screen.

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function axeViolations(page) {
    const { violations } = await page.evaluate((tags) => window.axe.run({ runOnly: tags }), WCAG_AA);
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Controls under 44 points. A switch is measured by its row, which takes the tap too. */
const smallTargets = (page) =>
    page.evaluate(() =>
        [...document.querySelectorAll('button, input, a, [role=link], [role=radio]')]
            .map((control) => (control.role === 'switch' ? control.closest('[tabindex="-1"]') : control))
            .filter((control) => control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < 44)
            .map((control) => control.ariaLabel ?? control.textContent),
    );

/** Text that leaves the screen or spills out of its place. One-line glosses, chips and titles end in "…" by design. */
const spilledText = (page) =>
    page.evaluate(() =>
        [...document.querySelectorAll('[dir=auto]')]
            .filter((element) => element.checkVisibility() && element.tagName !== 'INPUT')
            .filter((element) => {
                const box = element.getBoundingClientRect();
                const parent = element.parentElement.getBoundingClientRect();
                const isCut =
                    element.scrollWidth > element.clientWidth + 1 &&
                    getComputedStyle(element).textOverflow !== 'ellipsis';
                return (
                    isCut ||
                    box.left < 0 ||
                    box.right > Math.min(parent.right + 1, innerWidth) ||
                    box.bottom > parent.bottom + 1
                );
            })
            .map((element) => element.textContent),
    );

/** Doubles every text size, as a phone's setting does. */
function doubleText() {
    addEventListener('load', () => {
        const root = document.documentElement;
        for (const name of ['label', 'caption', 'body', 'title', 'heading', 'headword', 'input']) {
            const size = getComputedStyle(root).getPropertyValue(`--text-${name}`);
            root.style.setProperty(`--text-${name}`, `${parseFloat(size) * 2}px`);
        }
    });
}

for (const [locale, messages, colorScheme] of [
    ['en-US', en, 'light'],
    ['zh-CN', zh, 'dark'],
]) {
    test.describe(`${locale}, ${colorScheme}`, () => {
        test.use({ locale, colorScheme });

        test('axe finds nothing, and every target is 44 points or more', async ({ page }) => {
            await page.addInitScript(axeSource);
            await tour(page, messages, async (stop) => {
                expect.soft(await axeViolations(page), stop).toEqual([]);
                expect.soft(await smallTargets(page), stop).toEqual([]);
            });
            await expect(page.locator('html')).toHaveAttribute('lang', locale.slice(0, 2));
        });

        test('layouts hold at 320 wide with 200% text', async ({ page }) => {
            await page.setViewportSize({ width: 320, height: 568 });
            await page.addInitScript(doubleText);
            await tour(page, messages, async (stop) => expect.soft(await spilledText(page), stop).toEqual([]));
            await expect(page.getByText(messages.about.promise)).toHaveCSS('font-size', '32px');
        });
    });
}
