import { expect } from '@playwright/test';

import {
    answerSheet,
    button,
    goBack,
    holdReading,
    launch,
    openDictionaries,
    openEntry,
    search,
    shown,
    startImport,
    text,
} from './app';
import { tourPreview } from './preview-tour';
import { NOTE, RATE_LIMITED_WORD } from './site';
import { numberedCsv } from '../support/fixtures';

// A walk through every screen and state of the app.

const LONG_WORD = 'pneumonoultramicroscopicsilicovolcanoconiosis';
const LONG_NAME = 'postgraduate_entrance_examination_vocabulary_2027_final.csv';

/** Calls `inspect` with a name at each stop. `messages` is the language that the browser's locale gives. */
export async function tour(page, messages, inspect) {
    const { app, search: home, result, note, dictionaries, job, settings, about, notice } = messages;
    const back = () => goBack(page, messages);
    const stop = async (name, landmark) => {
        await expect(landmark.first()).toBeVisible();
        await inspect(name);
    };

    await launch(page);
    await stop('home', text(page, home.welcome));
    await shown(page, 'query-input').fill('ab');
    await stop('suggestions', shown(page, 'suggestion'));
    await openEntry(page, RATE_LIMITED_WORD);
    await button(page, note.ask).click();
    await stop('entry with a failed note', text(page, note.failure.rateLimited));
    await back();
    await openEntry(page, 'fuse');
    await button(page, note.ask).click();
    await stop('entry with a note', text(page, NOTE));
    await back();
    await search(page, 'long time');
    await stop('similar words', shown(page, 'result-row'));
    await search(page, 'abandn');
    await stop('guesses', text(page, result.none));
    await search(page, 'qzxqzx');
    await stop('no match', page.getByRole('heading', { name: result.none }));
    await shown(page, 'query-input').fill('tommorow');
    await stop('guesses while typing', shown(page, 'guess-row'));
    await shown(page, 'query-input').fill('长');
    await stop('Chinese input', shown(page, 'chinese-term'));
    for (const [name, word, landmark] of [
        ['entry with a base', 'encountered', shown(page, 'base-card')],
        ['entry with phrases and a footnote', 'number', shown(page, 'phrase-row')],
        ['entry with a form that is no link', 'put', shown(page, 'phrase-row')],
    ]) {
        await openEntry(page, word);
        await stop(name, landmark);
        await back();
    }

    await openDictionaries(page);
    await stop('dictionaries', text(page, dictionaries.guideMore));
    await tourPreview(page, messages, stop);
    await startImport(page, 'broken.csv', 'word,translation\n"open,未完', dictionaries.import.csv);
    await stop('failed import', text(page, job.failed));
    await button(page, job.leave).click();
    const resume = await holdReading(page, 200_000);
    const content = `${numberedCsv(12_000).replace('translation', 'translation,definition')},无词\n${LONG_WORD},n. 尘肺病,a disease from dust\n`;
    await startImport(page, LONG_NAME, content, dictionaries.import.csv);
    await stop('running import', text(page, job.rows));
    await back();
    await stop('dictionaries during an import', page.getByRole('progressbar'));
    await page.getByRole('progressbar').click();
    await resume();
    await stop('finished import', button(page, job.use));
    await button(page, job.use).click();
    await shown(page, 'query-input').fill('pneu');
    await stop('long suggestion', shown(page, 'suggestion'));
    await openEntry(page, LONG_WORD);
    await stop('long headword', button(page, note.ask));
    await shown(page, 'english-sense').getByText('dust', { exact: true }).click();
    await stop('matches', page.getByRole('heading', { name: result.title }));
    await back();
    await back();
    await stop('long chip', shown(page, 'recent-chip'));
    await search(page, 'hello');
    await stop("another dictionary's hit", shown(page, 'other-dictionary-row'));
    await shown(page, 'other-dictionary-row').click();
    await stop("another dictionary's entry", button(page, note.ask));
    await back();
    await search(page, '???');
    await stop('no letters', text(page, result.invalid));

    await shown(page, 'open-settings').click();
    await stop('settings', text(page, settings.language));
    await button(page, settings.clearHistory).click();
    await page.getByRole('dialog').getByRole('button', { name: app.cancel }).click({ trial: true });
    await stop('confirmation', text(page, settings.clearHistoryTitle));
    await answerSheet(page, settings.clearHistoryVerb);
    await stop('notice', text(page, notice.historyCleared));
    await button(page, about.title).click();
    await stop('about', text(page, about.licence));
}
