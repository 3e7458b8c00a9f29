import { button, startImport, text } from './app';
import { GBK_LIST } from '../support/gbk-list';

// The preview's part of the walk through the app.

/** Starts and ends on the Dictionaries screen. `stop` takes a name, and an element to wait for. */
export async function tourPreview(page, { dictionaries, job }, stop) {
    await startImport(page, 'unit-3.csv', GBK_LIST, dictionaries.import.csv);
    await stop('garbled preview', text(page, job.preview.wrongEncoding));
    await page.getByRole('radio', { name: 'GBK' }).click();
    await stop('preview', text(page, job.preview.translation));
    await button(page, job.preview.confirm).click();
    await stop('summary of a list', button(page, job.use));
    await button(page, job.leave).click();
    await text(page, dictionaries.summary).last().click();
    await stop('summary on its card', text(page, job.entries));
}
