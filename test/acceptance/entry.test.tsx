import { act, fireEvent, screen } from '@testing-library/react-native';
import { colorScheme } from 'react-native-css/native';

import { STAND_IN_TEXT } from '@/ai/stand-in-note-service';

import {
    expectEntry,
    expectWords,
    goBack,
    installDictionary,
    launch,
    openEntry,
    openSettings,
    press,
    settle,
    stack,
    wordsOf,
} from '../support/app';
import { phone } from '../support/phone';
import { setOnline, surroundings } from '../support/surroundings';

// Entry Detail and its AI note.

const WORDS = `word,phonetic,definition,translation,pos,collins,oxford,tag,exchange
fuse,fju:z,n. a wire\\nn. a cord\\nv. to join,n. 保险丝\\n[电] 熔断器,n:46/v:54,3,1,cet4 ky ielts tem8,p:fused/s:fuses
wireless,,,a. 无线的,,,,,
bare,,,,,,,,
e-mail,,,n. 电子邮件,,,,,
email,,,n. 电邮,,,,,
`;
const HEADING = 'AI explanation — may contain errors';

async function openFromWords(word) {
    await launch();
    await installDictionary('words.csv', WORDS);
    await openEntry(word);
}

describe('an entry', () => {
    test('shows every field, one sense a line, with unknown tags as they are', async () => {
        await openFromWords('fuse');
        const texts = ['noun 46%', 'verb 54%', 'Oxford core', 'CET-4', 'Postgraduate', 'IELTS', 'tem8'];
        for (const text of [
            ...texts,
            /^\/fju.z\/$/,
            '保险丝',
            '[电] 熔断器',
            'a wire',
            'a cord',
            'to join',
            'Collins',
        ]) {
            expect(screen.getByText(text)).toBeOnTheScreen();
        }
        expect(screen.getByLabelText('verb')).toHaveTextContent('v.');
        expect(screen.getByLabelText('Collins rating: 3 of 5 stars')).toBeOnTheScreen();
        expect(screen.getByText('a wire').props.selectable).toBe(true);
    });

    test('hides the fields that it lacks', async () => {
        await openFromWords('bare');
        expect(screen.queryByText(/definitions|forms|Phrases|spellings|Oxford|%|^\//)).not.toBeOnTheScreen();
        expect(screen.queryByLabelText(/Collins/)).not.toBeOnTheScreen();
        expect(screen.getByText('This dictionary lists the word without a definition.')).toBeOnTheScreen();
    });

    test("has the phone's real sizes and colours, in light and in dark", async () => {
        await launch();
        await openEntry('hello');
        expect(screen.getByTestId('headword')).toHaveStyle({ fontSize: 28, lineHeight: 36.4, color: '#11181c' });
        act(() => colorScheme.set('dark'));
        expect(screen.getByTestId('headword')).toHaveStyle({ color: '#ecedee' });
        expect(screen.getAllByText('n.')[0]).toHaveStyle({ color: '#4f8ff7' });
        act(() => colorScheme.set('light'));
    });

    test('leads to its similar spellings, without adding to history', async () => {
        await openFromWords('email');
        expect(screen.getByRole('heading', { name: 'Similar spellings' })).toBeOnTheScreen();
        await press(/^e-mail,/);
        await expectEntry('e-mail');
        await press('New search');
        expect(stack().length).toBe(1);
        expect(wordsOf('recent-chip')).toEqual(['email']);
    });

    test('names the word that it is a form of', async () => {
        await launch();
        await openEntry('went');
        await press(/^past of go/);
        await expectEntry('go');
    });

    test('shows similar words for a word that has no entry, and Back returns', async () => {
        await openFromWords('fuse');
        fireEvent.press(await screen.findByText('wire'));
        await expectWords('result-row', ['wireless']);
        goBack();
        await expectEntry('fuse');
    });

    test('is closed when another dictionary is chosen', async () => {
        await openFromWords('fuse');
        fireEvent.press(await screen.findByText('cord'));
        await press('Open Dictionaries', 'link');
        await press(/^Built-in sample/, 'radio');
        await screen.findByRole('radio', { name: /^Built-in sample/, checked: true });
        goBack();
        expect(screen.getByTestId('query-input')).toBeOnTheScreen();
    });
});

describe('the AI note', () => {
    async function openHello() {
        await launch();
        await openEntry('hello');
    }

    test('is asked for only on a tap, once for a double tap, and probes no server', async () => {
        const fetch = jest.spyOn(globalThis, 'fetch');
        surroundings.ai.delayMs = 200;
        await openHello();
        const button = await screen.findByRole('button', { name: 'More info (AI)' });
        act(() => setOnline(true));
        expect(surroundings.ai.calls).toEqual([]);
        fireEvent.press(button);
        fireEvent.press(button);
        await screen.findByText(STAND_IN_TEXT);
        expect(surroundings.ai.calls).toEqual([{ word: 'hello', gloss: 'int. 你好, 喂\nn. 招呼, 问候' }]);
        expect(fetch).not.toHaveBeenCalled();
    });

    test('shows a spinner until it comes, and is kept though the entry was left', async () => {
        let answer;
        surroundings.ai.explain = () => new Promise((resolve) => (answer = resolve));
        await openHello();
        await press('More info (AI)');
        await screen.findByRole('button', { name: 'More info (AI)', busy: true });
        goBack();
        await settle();
        answer({ kind: 'note', text: '迟到的讲解', model: 'm' });
        await openEntry('hello');
        await screen.findByText('迟到的讲解');
    });

    test.each([
        ['timeout', "Couldn't reach the AI service, try again"],
        ['empty', 'No explanation available for this word'],
    ])('stays when a refresh ends in %s', async (reply, message) => {
        await openHello();
        await press('More info (AI)');
        await screen.findByRole('button', { name: 'Refresh', busy: false });
        surroundings.ai.reply = reply;
        await press('Refresh');
        await screen.findByText(message);
        expect(screen.getByText(STAND_IN_TEXT)).toBeOnTheScreen();
    });

    test('is shown with a notice when it cannot be saved', async () => {
        await openHello();
        await screen.findByRole('button', { name: 'More info (AI)' });
        phone.beforeCall = () => Promise.reject(new Error('database or disk is full'));
        await press('More info (AI)');
        await screen.findByText("Couldn't save this explanation for offline use");
        await screen.findByText(STAND_IN_TEXT);
    });

    test('says that a build has no service, offline too', async () => {
        surroundings.build.aiEndpoint = null;
        setOnline(false);
        await openHello();
        expect(await screen.findByRole('button', { name: 'This build has no AI service' })).toBeDisabled();
    });

    test('is hidden while switched off, and gone once the cache is cleared', async () => {
        const reopenAfter = async (change) => {
            goBack();
            openSettings();
            await change();
            goBack();
            await openEntry('hello');
            await settle();
        };
        const switchAi = (value) => fireEvent(screen.getByLabelText('AI notes'), 'valueChange', value);
        await openHello();
        await press('More info (AI)');
        await screen.findByText(HEADING);

        await reopenAfter(() => switchAi(false));
        expect(screen.queryByText(/AI/)).not.toBeOnTheScreen();
        await reopenAfter(() => switchAi(true));
        await screen.findByText(HEADING);
        await reopenAfter(() => press('Clear AI notes cache').then(() => screen.findByText('AI notes cleared')));
        await screen.findByRole('button', { name: 'More info (AI)' });
    });
});
