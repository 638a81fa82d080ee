import assert from 'node:assert/strict';
import fc from 'fast-check';
import { AWAKE_DEFAULTS, MODES, SITE_CHOICES, TIMER_CHOICES } from '../../src/types/data';
import { THERMAL_STATUSES } from '../../src/types/device';
import { MINUTE, startSession } from '../support/keepAwake';

const oneOf = values => fc.constantFrom(...values);
const event = (name, value = fc.constant()) => fc.tuple(fc.constant(name), value);
const signal = (name, value) => event('signal', fc.record({ [name]: value }));
const setting = (name, value) => event('setting', fc.record({ [name]: value }));

const anyEvent = fc.oneof(
    event('turnOn'),
    event('turnOff'),
    event('extendTimer'),
    event('followDefault'),
    event('pickMode', oneOf(MODES)),
    event('pickTimer', oneOf(TIMER_CHOICES)),
    event('pickSite', oneOf(SITE_CHOICES)),
    event('visit', oneOf(['a.test', 'b.test', 'c.test'])),
    event('touch'),
    event('advance', oneOf([40, 900, 1500, 4000, 2 * MINUTE, 14 * MINUTE, 61 * MINUTE])),
    signal('battery', fc.option(fc.record({ level: fc.integer({ min: 0, max: 40 }), charging: fc.boolean() }))),
    signal('thermal', fc.option(oneOf(THERMAL_STATUSES))),
    signal('lux', fc.option(fc.nat(900))),
    signal('systemBrightness', oneOf([null, 0.02, 0.5, 1])),
    signal('foreground', fc.boolean()),
    setting('keepAwakeDefault', oneOf(AWAKE_DEFAULTS)),
    setting('lowBatteryPercent', oneOf([5, 15, 30])),
    setting('thermalPause', fc.boolean()),
    setting('timerDefaultMin', oneOf(TIMER_CHOICES)),
    setting('smartDim', fc.boolean()),
    setting('dimFloor', oneOf([0.1, 0.4, 0.8, 1])),
);

function play({ session, device, clock, settings, visit }, [name, value]) {
    const outside = {
        visit,
        touch: device.touch,
        advance: ms => clock.advance(ms),
        signal: readings => device.set(readings),
        setting: settings.patch,
    };
    (outside[name] ?? session[name])(value);
}

function checkRules({ status, screen, device, clock, settings }) {
    const { state, mode, siteChoice, timerEndsAt } = status();
    const { held, brightness, pageHoldBlocked } = screen();
    const { battery, thermal, foreground } = device.readings.get();
    const { smartDim, dimFloor, lowBatteryPercent, thermalPause } = settings.get();

    assert.equal(held, state === 'active', 'held exactly when active');
    assert.ok(
        device.calls.every((call, index) => call === (index % 2 ? 'release' : 'acquire')),
        'calls alternate',
    );
    assert.equal(pageHoldBlocked, state !== 'active' && state !== 'inactive');
    if (held) {
        assert.ok(foreground && siteChoice !== 'never' && (timerEndsAt ?? Infinity) > clock.now());
        assert.ok(!battery || battery.charging || battery.level > lowBatteryPercent, 'never on a low battery');
        assert.ok(!thermalPause || THERMAL_STATUSES.indexOf(thermal) < 3, 'never when hot');
    }
    if (state === 'pausedBattery') {
        assert.ok(!battery.charging && battery.level < lowBatteryPercent + 5, 'paused only for a reason');
    }
    if (!held || !smartDim || mode === 'presentation') {
        assert.equal(brightness, null);
        assert.ok(!device.watched.includes('lux'));
    } else if (brightness !== null) {
        assert.ok(brightness <= 1 && brightness >= Math.max(dimFloor, mode === 'viewing' ? 0.5 : 0), 'within bounds');
    }
    if (state === 'inactive' || state === 'expired') {
        assert.deepEqual([clock.pending, device.watched], [0, []], 'nothing left running');
    }
}

test('the rules hold after every event of 10,000 random sequences', () => {
    const reached = new Set();
    fc.assert(
        fc.property(fc.array(anyEvent, { minLength: 10, maxLength: 40 }), events => {
            const phone = startSession();
            for (const next of events) {
                play(phone, next);
                checkRules(phone);
                reached.add(phone.state());
            }
        }),
        { seed: 20270106, numRuns: 10_000 },
    );
    expect([...reached].sort()).toEqual(['active', 'expired', 'inactive', 'pausedBattery', 'pausedThermal']);
});
