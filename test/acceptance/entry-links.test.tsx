import { fireEvent, screen, within } from '@testing-library/react-native';

import * as phrases from '@/lookup/phrases/common-phrases';

import {
    expectEntry,
    expectWords,
    goBack,
    installDictionary,
    launch,
    openEntry,
    press,
    settle,
    stack,
    type,
    wordsOf,
} from '../support/app';

// The ways onward from an entry: the words of its definitions, its bases, its forms and its phrases.

const PARTICLES = ['after', 'at', 'back', 'down', 'for', 'into', 'out', 'up'];
const LONG_DEFINITION = Array.from({ length: 60 }, (_, line) => `line ${line} of a very long definition`).join('\\n');
const WORDS = `word,phonetic,definition,translation,collins,oxford,tag,frq,exchange
aid,eid,"n. a well-known gift of money, or other help",n. 帮助\\nvt. 援助,4,1,cet4,900,s:aids
AIDS,,,n. 艾滋病,4,,,2500,0:aid/1:s
money,,,n. 钱,,,,200,
well-known,,,a. 著名的,,,,5000,
encounter,in'kauntə,,vt. 遇见\\nn. 遭遇战,3,1,cet6 ky,2000,p:encountered/d:encountered
encountered,,,v. 遇到,,,,,0:encounter/1:pd
number,,,n. 数字,5,1,zk,100,0:numb/1:r
numb,,,a. 麻木的,1,,,12000,r:number
put,,,vt. 放,,,,150,p:put/d:put/3:puts
puts,,,put 的第三人称单数,,,,,0:put/1:3
their,,,pron. 他们的,5,1,zk,40,
thier,,,abbr. 蒂尔,,,,,
look,,,vi. 看,5,1,zk,80,
${PARTICLES.map((word) => `look ${word},,,看 ${word},,,,,\n${word},,,prep. 介词,,,,50,`).join('\n')}
epic,,${'on and '.repeat(1000)},n. 史诗,,,,9000,
saga,,${LONG_DEFINITION},n. 传奇,,,,9000,
`;

async function openFromWords(word) {
    await launch();
    await installDictionary('words.csv', WORDS);
    await openEntry(word);
}

/** The entry's texts that match, from the top of the page down. */
const textsInOrder = (pattern) =>
    within(screen.getByTestId('entry-page'))
        .getAllByText(pattern)
        .map((text) => [text.props.children].flat().join(''));

afterEach(() => jest.restoreAllMocks());

describe('a word in an English definition', () => {
    test('opens on a tap without adding to history, and Back returns', async () => {
        await openFromWords('aid');
        fireEvent.press(await screen.findByText('well-known'));
        await expectEntry('well-known');
        goBack();
        fireEvent.press(screen.getByText('money'));
        await expectEntry('money');
        await press('New search');
        expect(wordsOf('recent-chip')).toEqual(['aid']);
    });

    test('that the dictionary lacks gets a screen of its own', async () => {
        await openFromWords('aid');
        fireEvent.press(await screen.findByText('gift'));
        await screen.findByText('No matching word');
        goBack();
        await expectEntry('aid');
    });

    test('is no link to a screen reader, and a long press is left to copy the sentence', async () => {
        await openFromWords('aid');
        const word = await screen.findByText('money');
        const sentence = screen.getByTestId('english-sense');
        expect(sentence).toHaveTextContent('a well-known gift of money, or other help');
        expect(sentence.props.selectable).toBe(true);
        expect(word.props).toMatchObject({ role: 'none', onLongPress: expect.any(Function) });
        fireEvent(word, 'longPress');
        await settle();
        expect(stack().length).toBe(2);
    });
});

test('a very long definition shows its start, and the rest on request', async () => {
    await openFromWords('saga');
    expect(screen.getAllByTestId('english-sense').length).toBeLessThan(40);
    await press('Show all definitions');
    expect(screen.getAllByTestId('english-sense').length).toBe(60);
});

test('a line that runs on for pages is one plain text', async () => {
    await openFromWords('epic');
    await settle();
    expect(screen.getByTestId('english-sense').children).toHaveLength(1);
});

describe('a form of another word', () => {
    test("shows the base's phonetic, marks and whole meaning", async () => {
        await openFromWords('encountered');
        const card = within(screen.getByTestId('base-card'));
        for (const text of [/kauntə\/$/, 'Oxford core', 'CET-6', 'Postgraduate', '遇见', '遭遇战']) {
            expect(card.getByText(text)).toBeOnTheScreen();
        }
        expect(card.getByLabelText('Collins rating: 3 of 5 stars')).toBeOnTheScreen();
        await press(/^past of encounter \(or past participle\)/);
        await expectEntry('encounter');
    });

    test('says "plural of aid" before the meaning of AIDS, unless AIDS was asked for', async () => {
        await openFromWords('aid');
        await press('Plural, aids');
        await expectEntry('AIDS');
        expect(textsInOrder(/^plural of|艾滋病/)).toEqual(['plural of aid', '艾滋病']);
        await press('New search');
        await openEntry('AIDS');
        expect(textsInOrder(/^plural of|艾滋病/)).toEqual(['艾滋病', 'plural of aid']);
    });

    test('is one quiet line where the word is far more common than its base', async () => {
        await openFromWords('number');
        await screen.findByText('Also: comparative of numb');
        expect(screen.queryByText(/麻木/)).not.toBeOnTheScreen();
        await press('Also: comparative of numb');
        await expectEntry('numb');
    });
});

test('a form that equals its headword is listed, and is no link', async () => {
    await openFromWords('put');
    expect(screen.getByLabelText('Past, put')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /, puts?$/ }).length).toBe(1);
});

test('the right spelling stands above a misspelt entry, with its meaning', async () => {
    await openFromWords('thier');
    expect(textsInOrder(/^th..r$/)).toEqual(['their', 'thier']);
    await press('their, pron. 他们的');
    await expectEntry('their');
});

describe("an entry's phrases", () => {
    test('are five at first, and all on request', async () => {
        await openFromWords('look');
        expect((await screen.findAllByTestId('phrase-row')).length).toBe(5);
        const first = wordsOf('phrase-row');
        await press('3 more phrases');
        expect(wordsOf('phrase-row').slice(0, 5)).toEqual(first);
        expect(wordsOf('phrase-row').sort()).toEqual(PARTICLES.map((word) => `look ${word}`));
        await press(/^look up, /);
        await expectEntry('look up');
    });

    test('never hold the entry up, and nothing shows under their place before they come', async () => {
        let deliver;
        jest.spyOn(phrases, 'findPhrasesOf').mockReturnValue(new Promise((resolve) => (deliver = resolve)));
        await openFromWords('look');
        await settle();
        expect(screen.getByText('看')).toBeOnTheScreen();
        expect(screen.queryByText('More info (AI)')).not.toBeOnTheScreen();
        deliver([{ word: 'look up', gloss: '查' }]);
        await expectWords('phrase-row', ['look up']);
        await screen.findByText('More info (AI)');
    });
});

test('the header takes the word while it is scrolled away', async () => {
    await openFromWords('look');
    const title = () => screen.UNSAFE_root.findAllByType('RNSScreenStackHeaderConfig').at(-1).props.title;
    const scrollTo = (y) =>
        fireEvent.scroll(screen.getByTestId('entry-page'), { nativeEvent: { contentOffset: { y } } });
    fireEvent(screen.getByTestId('entry-head'), 'layout', { nativeEvent: { layout: { y: 16 } } });
    fireEvent(screen.getByTestId('headword'), 'layout', { nativeEvent: { layout: { height: 36 } } });
    scrollTo(40);
    expect(title()).toBe('Entry');
    scrollTo(60);
    expect(title()).toBe('look');
    scrollTo(0);
    expect(title()).toBe('Entry');
});

test('the chip of a headword over 64 characters opens its entry', async () => {
    const long = `methionyl${'threonyl'.repeat(9)}`;
    await launch();
    await installDictionary('long.csv', `word,translation\n${long},n. 肌联蛋白\n`);
    type('meth');
    fireEvent.press(await screen.findByTestId('suggestion'));
    await expectEntry(long);
    goBack();
    fireEvent.press(await screen.findByTestId('recent-chip'));
    await expectEntry(long);
    goBack();
    await expectWords('recent-chip', [long]);
});
