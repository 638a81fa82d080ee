import { MINUTE, SECOND, startOn } from '../support/keepAwake';

const settled = (mode, options) => {
    const phone = startOn(mode, options);
    phone.clock.advance(5 * SECOND);
    const levels = [];
    phone.device.screen.subscribe(() => levels.push(phone.screen().brightness));
    return { ...phone, levels, level: () => phone.screen().brightness, light: lux => phone.device.set({ lux }) };
};

test('light falling from 400 to 80 lux reaches 0.2 after a second and the ramp, in small steps', () => {
    const { light, clock, level, levels } = settled();
    light(80);
    clock.advance(2.5 * SECOND);
    expect(level()).toBeCloseTo(0.6, 1);
    clock.advance(1.5 * SECOND);
    expect(level()).toBe(0.2);
    expect(Math.max(...levels.map((value, index) => (levels[index - 1] ?? 1) - value))).toBeLessThan(0.02);
});

test('a new ramp starts from the current level', () => {
    const { light, clock, level, levels } = settled();
    light(40);
    clock.advance(1.5 * SECOND);
    light(400);
    clock.advance(5 * SECOND);
    expect(level()).toBe(1);
    expect(Math.max(...levels.map((value, index) => Math.abs((levels[index - 1] ?? 1) - value)))).toBeLessThan(0.02);
});

test.each([
    ['a change under 0.03', [[210, 10 * SECOND]]],
    [
        'a flicker',
        [
            [0, 900],
            [200, 10 * SECOND],
        ],
    ],
    [
        'a flicker whose end the phone reports a second later',
        [
            [0, 1020],
            [200, 10 * SECOND],
        ],
    ],
    [
        'light that swings both ways',
        [
            [0, 700],
            [400, 700],
            [0, 700],
            [200, 10 * SECOND],
        ],
    ],
])('%s is ignored', (_name, steps) => {
    const { light, clock, levels } = settled('reading', { readings: { lux: 200 } });
    for (const [lux, ms] of steps) {
        light(lux);
        clock.advance(ms);
    }
    expect(levels).toEqual([]);
});

test('a room that darkens and stays unsteady is still followed', () => {
    const { light, clock, level } = settled();
    for (let second = 0; second < 10; second++) {
        light(second % 2 ? 60 : 100);
        clock.advance(SECOND);
    }
    expect(level()).toBeLessThanOrEqual(0.25);
});

test('idle dims once by a fifth, and a touch restores at once', () => {
    const { clock, level, device } = settled('reading', { readings: { lux: 200 } });
    clock.advance(114 * SECOND);
    expect(level()).toBe(0.5);
    clock.advance(30 * MINUTE);
    expect(level()).toBeCloseTo(0.4);
    device.touch();
    expect(level()).toBe(0.5);
});

test.each([
    ['reading', 0.3],
    ['viewing', 0.5],
    ['presentation', null],
])('30 idle minutes in the dark leave %s at %s', (mode, expected) => {
    const { clock, level, levels } = settled(mode, { readings: { lux: 0 }, settings: { dimFloor: 0.3 } });
    clock.advance(30 * MINUTE);
    expect([level(), levels]).toEqual([expected, []]);
});

test('with a silent light sensor, only the idle dim applies', () => {
    const { clock, level, device } = settled('reading', { readings: { lux: null, systemBrightness: 0.5 } });
    expect(level()).toBeNull();
    clock.advance(3 * MINUTE);
    expect(level()).toBeCloseTo(0.4);
    device.touch();
    expect(level()).toBeNull();
});

test.each([
    ['Off', phone => phone.session.turnOff()],
    ['a pause', phone => phone.battery(5)],
    ['expiry', phone => [phone.session.pickTimer(15), phone.clock.advance(15 * MINUTE)]],
    ['the background', phone => phone.leave()],
    ['Presentation', phone => phone.session.pickMode('presentation')],
    ['turning dimming off', phone => phone.settings.patch({ smartDim: false })],
])('%s hands brightness back in mid-ramp and stops the light sensor', (_name, change) => {
    const phone = settled();
    phone.light(0);
    phone.clock.advance(2 * SECOND);
    change(phone);
    phone.clock.advance(5 * MINUTE);
    expect(phone.level()).toBeNull();
    expect(phone.device.watched).not.toContain('lux');
});

test('12 hours awake in changing light keep one hold and leave nothing behind', () => {
    const { light, clock, device, session } = settled();
    for (let minute = 0; minute < 12 * 60; minute++) {
        light((minute * 37) % 500);
        if (minute % 7 === 0) {
            device.touch();
        }
        clock.advance(MINUTE);
        expect(clock.pending).toBeLessThanOrEqual(2);
    }
    expect([device.calls, device.watched.length]).toEqual([['acquire'], 4]);
    session.turnOff();
    expect([clock.pending, device.watched]).toEqual([0, []]);
});
