import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { STAND_IN_TEXT } from '@/ai/stand-in-note-service';

import { goBack, holdSql, launch, openEntry, openSettings, press, recreateActivity, settle } from '../support/app';
import { surroundings } from '../support/surroundings';

// What becomes of an AI call when the user moves on, and of a note that is refreshed.

const ASK = 'More info (AI)';
const clearNotes = () => press('Clear AI notes cache');
const switchAi = async () => fireEvent.press(screen.getByText('AI notes'));

/** Asks about "run", and gives the call's signal and the function that answers it, whether or not it was ended. */
async function askAndHold() {
    const call = {};
    surroundings.ai.explain = (_word, _gloss, signal) =>
        new Promise((resolve) => {
            call.signal = signal;
            call.answer = (text = STAND_IN_TEXT) => resolve({ kind: 'note', text, model: 'm' });
        });
    await launch();
    await openEntry('run');
    await press(ASK);
    await waitFor(() => expect(call.signal).toBeDefined());
    return call;
}

async function expectNoNote() {
    goBack();
    await openEntry('run');
    await screen.findByRole('button', { name: ASK });
    expect(screen.queryByText(STAND_IN_TEXT)).toBeNull();
    expect(screen.queryByRole('alert')).toBeNull();
}

test.each([
    ['switching AI off', switchAi, switchAi],
    ['clearing the notes', clearNotes, () => screen.findByText('AI notes cleared')],
])('%s ends a call, also after a new mount, and its note is not saved', async (_, act, then) => {
    const call = await askAndHold();
    await recreateActivity();
    openSettings();
    expect(call.signal.aborted).toBe(false);
    await act();
    expect(call.signal.aborted).toBe(true);
    call.answer();
    await settle();
    await then();
    await recreateActivity();
    openSettings();
    await expectNoNote();
});

test('clearing the notes waits for one that is being saved', async () => {
    const call = await askAndHold();
    goBack();
    openSettings();
    const save = holdSql((sql) => sql.includes('INTO ai_note'));
    call.answer();
    await save.reached;
    await clearNotes();
    await settle();
    save.release();
    await screen.findByText('AI notes cleared');
    await recreateActivity();
    openSettings();
    await expectNoNote();
});

test('a note is shown without Markdown, and stays when a refresh gives none', async () => {
    (await askAndHold()).answer('### 用法\n\n**run** 表示跑。');
    await screen.findByText('用法\n\nrun 表示跑。');
    for (const [reason, message] of [
        ['noExplanation', 'No explanation available for this word'],
        ['rejected', /rejected the request/],
    ]) {
        surroundings.ai.explain = async () => ({ kind: 'failed', reason });
        await press('Refresh');
        await screen.findByText(message);
        expect(screen.getByText('用法\n\nrun 表示跑。')).toBeOnTheScreen();
    }
});
