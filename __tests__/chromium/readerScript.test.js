import { MAX_MESSAGE_LENGTH } from '../../src/types/pageMessages';
import { loadPageScripts, plainPages, STRICT_POLICY, WORLDS } from '../support/plainPage';

const { readerScript } = loadPageScripts();
const pages = plainPages();

const PROSE = 'Bread needs flour, water, salt and time, and of these four it is time that most bakers leave out.';
const STORY = `<p>${PROSE}</p>`.repeat(8);
const MENU = '<nav><ul><li><a href="/a">Home</a><li><a href="/b">Recipes</a><li><a href="/c">About</a></ul></nav>';

const read = async tab => {
    const messages = await tab.run(readerScript());
    expect(messages).toHaveLength(1);
    expect(messages[0].length).toBeLessThanOrEqual(MAX_MESSAGE_LENGTH);
    const { type, article } = JSON.parse(messages[0]);
    expect(type).toBe('article');
    return article;
};
const articleOf = async html => read(await pages.open(html));
const besidesProse = ({ blocks }) => blocks.filter(({ text }) => text !== PROSE);
const item = (marker, text, level = 1) => ({ kind: 'item', level, marker, text });

test('keeps the shape of an article and drops what surrounds it', async () => {
    const article = await articleOf(`<title>A plain loaf</title><style>.gone{display:none}</style>${MENU}
        <article><h1>A plain loaf</h1>${STORY}<h2>Method <a href="#method">¶</a></h2>
        <ol start="3"><li>Mix<ul><li>by <b>hand</b></ul>then rest<li><p>Fold</p><p>Twice</p><li value="9">Bake</ol>
        <blockquote><p>Be patient.</p></blockquote><pre><code>if (warm)\n    <b>wait</b>();\n</code></pre>
        <p>One\n  line<br> two &lt;b&gt;</p><p class="gone">Hidden</p><button>Share</button>
        <table><tr><th>Flour<th>Water<tr><td><p>500 g</p><td>350 g</table></article><footer>Copyright</footer>`);
    expect(article).toMatchObject({ title: 'A plain loaf', rtl: false });
    expect(article.blocks.filter(({ text }) => text === PROSE)).toHaveLength(8);
    expect(besidesProse(article)).toEqual([
        { kind: 'heading', level: 2, text: 'Method' },
        item('3.', 'Mix'),
        item('•', 'by hand', 2),
        item('', 'then rest'),
        item('4.', 'Fold'),
        item('', 'Twice'),
        item('9.', 'Bake'),
        { kind: 'quote', text: 'Be patient.' },
        { kind: 'code', text: 'if (warm)\n    wait();' },
        { kind: 'paragraph', text: 'One line\ntwo <b>' },
        { kind: 'paragraph', text: 'Flour | Water' },
        { kind: 'paragraph', text: '500 g | 350 g' },
    ]);
});

test("a recipe's ingredients and steps survive outside the story", async () => {
    const article = await articleOf(`<title>Loaf</title>${MENU}<main><div class="post">${STORY}</div>
        <aside><h3>Ingredients</h3><ul><li><input type="checkbox"><label>500 g flour</label>
        <li style="display:flex"><span>2</span><span>eggs</span><li>Some <a href="/salt">salt</a></ul></aside>
        <div role="tabpanel" hidden><h3>Steps</h3><ol><li>Mix<li>Bake</ol></div>
        <div><h3>More</h3><ul><li><a href="/x">Buns</a><li><a href="/y">Rolls</a></ul></div>
        <div id="comments"><h3>Comments</h3><ol><li>Lovely<li>Too dry</ol></div></main>`);
    expect(besidesProse(article).map(({ marker = '#', text }) => `${marker} ${text}`)).toEqual([
        '# Ingredients',
        '• 500 g flour',
        '• 2 eggs',
        '• Some salt',
        '# Steps',
        '1. Mix',
        '2. Bake',
    ]);
});

test.each(WORLDS)(
    'a short page, which Readability retries, reads under a strict policy in the %s world',
    async world => {
        const html = `<title>Note</title><img data-src="/lazy.png"><noscript><img src="/fallback.png"></noscript>
        <div class="sidebar"><p>${PROSE}</p></div>`;
        const tab = await pages.open(html, { world, policy: STRICT_POLICY });
        const before = await tab.page.content();
        expect(await read(tab)).toEqual({ title: 'Note', rtl: false, blocks: [{ kind: 'paragraph', text: PROSE }] });
        expect(await tab.page.content()).toBe(before);
        expect(tab.complaints).toEqual([]);
        expect(pages.server.requests.map(({ path }) => path)).toEqual(['/']);
    },
);

test.each([
    ['nothing', ''],
    ['only a menu', MENU.repeat(20)],
    ['only links', `<p><a href="/a">${PROSE}</a></p>`.repeat(8)],
    ['only a form', `<h1>Sign in</h1><form><label>Name <input></label><p>${PROSE}</p><button>Go</button></form>`],
    ['no body', '<body><script>document.body.remove()</script>'],
])('a page with %s has no article', async (_, html) => expect(await articleOf(html)).toBeNull());

test.each([
    ['a form', `<form>${STORY}</form>`],
    ['a layout table', `<table><tr><td>${MENU}<td>${STORY}</table>`],
    ['a shadow root', `<my-post><template shadowrootmode="open">${STORY}</template></my-post>`],
    ['400 wrappers', '<div>'.repeat(400) + STORY],
])('reads an article inside %s', async (_, html) => {
    expect((await articleOf(html)).blocks).toEqual(Array(8).fill({ kind: 'paragraph', text: PROSE }));
});

test('takes the direction from the text', async () => {
    const text = 'לחם צריך קמח, מים, מלח וזמן. '.repeat(10);
    expect((await articleOf(`<div style="direction:rtl"><p>${text}</p></div>`)).rtl).toBe(true);
});

test('cuts an article that no message could hold', async () => {
    const { blocks } = await articleOf(`<p>${PROSE}</p><pre>${`${'"'.repeat(2000)}\n`.repeat(600)}</pre>`);
    expect(blocks.at(-1).text.length).toBeGreaterThan(500_000);
    expect(blocks.at(-1).text.endsWith('…')).toBe(true);
});
