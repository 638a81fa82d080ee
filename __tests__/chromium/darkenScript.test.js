import { PNG } from 'pngjs';
import { loadPageScripts, plainPages, STRICT_POLICY, WORLDS } from '../support/plainPage';
import { serve } from '../support/server';

const { darkenScript } = loadPageScripts();
const pages = plainPages();

const BLACK = [0, 0, 0];
const WHITE = [255, 255, 255];
const RED = [255, 0, 0];
const CHARCOAL = [34, 34, 34];
/** Pages keep this point free of content. */
const EMPTY = [390, 590];
const TILES = `body { margin: 0 } .tile { display: block; width: 60px; height: 60px; border: 0 }
    .photo { background: url(/red.png) center / cover }`;

const file = (type, body) => (request, response) => response.writeHead(200, { 'content-type': type }).end(body);
const open = (html, options) => pages.open(html, { atStart: darkenScript(true), ...options });
const tile = (at, index) => at(40, index * 60 + 40);

beforeAll(() => {
    const red = new PNG({ width: 60, height: 60 });
    red.data.fill(Buffer.from([...RED, 255]));
    Object.assign(pages.server.routes, {
        '/red.png': file('image/png', PNG.sync.write(red)),
        '/tiles.css': file('text/css', TILES),
        '/frame': '<body style="margin:0"><img src="/red.png" width="30" style="display:block">Hi',
    });
});

test.each(WORLDS)('darkens, repeats and undoes under a strict policy in the %s world', async world => {
    const html = '<link rel="stylesheet" href="/tiles.css"><div class="tile photo"></div><p>Text</p>';
    const tab = await open(html, { world, policy: STRICT_POLICY });
    const look = async () => tab.pixels().then(at => [at(...EMPTY), tile(at, 0)]);
    expect(await look()).toEqual([BLACK, RED]);
    await tab.run(darkenScript(true));
    expect(await look()).toEqual([BLACK, RED]);
    await tab.run(darkenScript(false) + darkenScript(false));
    expect(await look()).toEqual([WHITE, RED]);
    expect(await tab.page.content()).not.toContain('keep-awake');
    expect(await tab.page.evaluate(() => document.adoptedStyleSheets.length)).toBe(0);
    await tab.run(darkenScript(true));
    expect(await look()).toEqual([BLACK, RED]);
    expect(tab.complaints).toEqual([]);
    expect(pages.server.requests.map(({ path }) => path)).toEqual(['/', '/tiles.css', '/red.png']);
});

test('a page is dark while it is still arriving', async () => {
    pages.server.routes['/slow'] = (request, response) => response.write(`<!doctype html><p>${'Text '.repeat(300)}`);
    const tab = await open('', { path: '/slow', waitUntil: 'commit' });
    await tab.page.waitForFunction(() => performance.getEntriesByType('paint').length > 0);
    expect((await tab.pixels())(398, 590)).toEqual(BLACK);
});

test('pictures keep their colours', async () => {
    const tab = await open(`<style>${TILES}</style><img class="tile" src="/red.png">
        <canvas class="tile"></canvas><video class="tile" poster="/red.png"></video><div class="tile photo">Hi</div>
        <div class="tile" style="background:url(/red.png)"><img class="tile" src="/red.png"></div>
        <div><template shadowrootmode="open"><img src="/red.png" style="display:block"></template></div>
        <div class="tile" id="lazy"></div>`);
    await tab.pixels();
    await tab.page.evaluate(() => {
        Object.assign(document.querySelector('canvas').getContext('2d'), { fillStyle: 'red' }).fillRect(0, 0, 300, 150);
        document.getElementById('lazy').classList.add('photo');
        document.body.insertAdjacentHTML('beforeend', '<div><div class="tile photo"></div></div>');
    });
    const at = await tab.pixels();
    expect(Array.from({ length: 9 }, (_, index) => tile(at, index))).toEqual([...Array(8).fill(RED), BLACK]);
});

test.each([
    ['a light body', '<body style="background:#ddd">Text', CHARCOAL],
    ['a tinted, mostly clear root', '<html style="background:#0001">Text', BLACK],
    ['a tall dark banner', '<div style="background:#222;color:#fff;height:400px">Banner</div>Text', BLACK],
    ['a dark body', '<body style="background:#222;color:#eee">Text', CHARCOAL],
    ['a dark root in oklch', '<html style="background:oklch(0 0 0);color:#eee">Text', BLACK],
    ['a dark wrapper', '<body style="margin:0"><div style="background:#222;height:100vh">Text</div>', CHARCOAL],
    ['a dark gradient', '<body style="background:linear-gradient(#222,#222);color:#eee">Text', CHARCOAL],
    ['a dark colour scheme', '<meta name="color-scheme" content="dark">Text', [18, 18, 18]],
])('a page with %s ends up dark', async (_, html, colour) => {
    const tab = await open(html);
    expect((await tab.pixels())(...EMPTY)).toEqual(colour);
});

test('follows a late style sheet and a change of theme', async () => {
    pages.server.routes['/night.css'] = file('text/css', 'html:not([data-day]) { background: #222; color: #eee }');
    const tab = await open('Text');
    expect((await tab.pixels())(...EMPTY)).toEqual(BLACK);
    await tab.page.addStyleTag({ url: '/night.css' });
    expect((await tab.pixels())(...EMPTY)).toEqual(CHARCOAL);
    await tab.page.evaluate(() => document.documentElement.toggleAttribute('data-day'));
    expect((await tab.pixels())(...EMPTY)).toEqual(BLACK);
});

test('leaves an image document alone', async () => {
    const tab = await open('', { path: '/red.png' });
    expect((await tab.pixels())(200, 300)).toEqual(RED);
    expect(await tab.page.evaluate(() => document.adoptedStyleSheets.length)).toBe(0);
});

test('fixed and sticky elements stay put, inside a photo too', async () => {
    const tab = await open(`<style>${TILES}</style><div id="sticky" style="position:sticky;top:0">Sticky</div>
        <div class="tile photo"><nav style="position:fixed;top:100px">Fixed</nav></div><p style="height:3000px">`);
    await tab.page.evaluate(() => scrollTo(0, 1000));
    await tab.pixels();
    const top = async selector => (await tab.page.locator(selector).boundingBox()).y;
    expect([await top('#sticky'), await top('nav')]).toEqual([0, 100]);
});

test('a dialog is dark, and fullscreen video keeps its colours', async () => {
    const tab = await open(`<dialog style="width:200px;height:200px"></dialog>
        <div><video poster="/red.png" style="width:100%;height:100%"></video></div>`);
    await tab.page.evaluate(() => document.querySelector('dialog').showModal());
    expect((await tab.pixels())(200, 300)).toEqual(BLACK);
    await tab.page.evaluate(() => document.querySelector('dialog').close());
    for (const selector of ['video', 'div', 'html']) {
        await tab.page.evaluate(name => document.querySelector(name).requestFullscreen(), selector);
        expect([selector, (await tab.pixels())(200, 200)]).toEqual([selector, RED]);
        await tab.page.evaluate(() => document.exitFullscreen());
    }
});

describe('a frame from another origin', () => {
    const framed = async options => {
        const other = await serve(pages.server.routes);
        const tab = await open(
            `<style>${TILES}</style><iframe class="tile" src="${other.url('/frame')}"></iframe>`,
            options,
        );
        other.close();
        return { ...tab, look: () => tab.pixels().then(at => [at(10, 10), at(50, 10), at(...EMPTY)]) };
    };

    test('is darkened once, and follows the toggle', async () => {
        const tab = await framed();
        expect(await tab.look()).toEqual([RED, BLACK, BLACK]);
        await tab.run(darkenScript(false));
        await tab.page.frames()[1].waitForFunction(() => document.adoptedStyleSheets.length === 0);
        expect(await tab.look()).toEqual([RED, WHITE, WHITE]);
    });

    test('stays light and readable if it loaded before darkening began', async () => {
        const tab = await framed({ atStart: '' });
        await tab.run(darkenScript(true));
        expect(await tab.look()).toEqual([RED, WHITE, BLACK]);
    });
});

test('asks for no frames or timers while the page is still', async () => {
    const counting = `globalThis.asked = 0; globalThis.nextFrame = requestAnimationFrame.bind(window);
        for (const name of ['requestAnimationFrame', 'setTimeout', 'setInterval']) {
            const real = window[name];
            window[name] = (...args) => (asked++, real(...args));
        }`;
    const tab = await open(`<style>${TILES}</style><p class="tile photo">`, { atStart: counting + darkenScript(true) });
    const askedAfterFrames = () =>
        tab.page.evaluate(async () => {
            for (let frame = 0; frame < 10; frame++) {
                await new Promise(window.nextFrame);
            }
            return window.asked;
        });
    const settled = await askedAfterFrames();
    expect(settled).toBeGreaterThan(0);
    expect(await askedAfterFrames()).toBe(settled);
});
