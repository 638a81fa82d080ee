// The preview's real wake lock against a real screen saver.
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { App, eventually, sleep } from '../support/app';

const TIMEOUT_S = 2;
const hasX = ['Xvfb', 'xset', 'xssstate'].every(tool => spawnSync('which', [tool]).status === 0);

(hasX ? test : test.skip)(
    'check 3, under Xvfb: the screen saver stays off during Reading and comes on after Off',
    async () => {
        const xvfb = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1280x1100x24', '-noreset', '-nolisten', 'tcp']);
        let app;
        try {
            const [number] = await once(xvfb.stdout, 'data');
            const env = { ...process.env, DISPLAY: `:${String(number).trim()}` };
            const saver = () => execFileSync('xssstate', ['-s'], { env, encoding: 'utf8' }).trim();
            app = await App.launch({ headless: false, env });

            await app.inSheet('mode-reading');
            execFileSync('xset', ['s', String(TIMEOUT_S), 's', 'reset'], { env });
            await sleep(TIMEOUT_S * 3000);
            expect(saver()).toBe('off');

            await app.inSheet('awake-switch');
            await eventually(() => expect(saver()).toBe('on'));
        } finally {
            await app?.close();
            xvfb.kill();
        }
    },
);
