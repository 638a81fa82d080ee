// The phone's own KeepAwakeDevice, over stand-ins for its TurboModules.
import { SkippingClock } from '../../preview/edges/skippingClock';
import { DEFAULT_SETTINGS } from '../../src/constants/defaults';
import { KeepAwakeSession } from '../../src/keepAwake/session';
import { Store } from '../../src/utils/store';

function startPhone({
    userLevel = 1,
    battery = { level: 80, charging: false },
    thermal = 0,
    appState = 'active',
} = {}) {
    const listeners = new Map();
    const emitter = name => listener => {
        listeners.set(name, listener);
        return { remove: () => listeners.delete(name) };
    };
    const watched = new Set();
    const native = {
        acquire: jest.fn(async () => {}),
        release: jest.fn(),
        setBrightness: jest.fn(),
        setPageHoldBlocked: jest.fn(),
        getBattery: () => battery,
        getThermal: () => thermal,
        getSystemBrightness: () => userLevel,
        watch: (name, on) => watched[on ? 'add' : 'delete'](name),
        ...Object.fromEntries(
            ['Battery', 'Thermal', 'Lux', 'Touch', 'SystemBrightness'].map(name => [`on${name}`, emitter(name)]),
        ),
    };
    jest.resetModules();
    jest.doMock('react-native', () => ({
        TurboModuleRegistry: { getEnforcing: () => native },
        AppState: { currentState: appState, addEventListener: (_name, listener) => emitter('AppState')(listener) },
    }));
    const { device } = require('../../src/native/device');
    const clock = new SkippingClock();
    const session = new KeepAwakeSession({
        device,
        clock,
        settings: new Store(DEFAULT_SETTINGS),
        site: new Store(null),
    });
    session.turnOn();
    return {
        native,
        watched,
        clock,
        listeners,
        state: () => session.status.get().state,
        emit: (name, value) => listeners.get(name)(value),
        levels: () => native.setBrightness.mock.calls.flat(),
    };
}

test("with the user's brightness at 0.02 and a floor of 0.1, the window is never overridden", () => {
    const { emit, clock, levels } = startPhone({ userLevel: 0.02 });
    for (const lux of [0, 400, 20]) {
        emit('Lux', lux);
        clock.advance(300_000);
    }
    expect(levels()).toEqual([]);
});

test("the window is handed back when the user's own level drops below ours", () => {
    const { emit, clock, levels } = startPhone({ userLevel: 0.6 });
    emit('Lux', 120);
    clock.advance(5000);
    expect([Math.max(...levels()) < 0.6, levels().at(-1)]).toEqual([true, 0.3]);
    emit('SystemBrightness', 0.2);
    expect(levels().at(-1)).toBe(-1);
});

test('missing signals are no reading, and nothing pauses or dims blind', () => {
    const { emit, clock, state, levels } = startPhone({
        userLevel: -1,
        battery: { level: -1, charging: false },
        thermal: -1,
    });
    emit('Lux', -1);
    clock.advance(300_000);
    expect([state(), levels()]).toEqual(['active', []]);
});

test("Android's thermal status 3 pauses and 2 resumes", () => {
    const { emit, state } = startPhone();
    emit('Thermal', 3);
    expect(state()).toBe('pausedThermal');
    emit('Thermal', 2);
    expect(state()).toBe('active');
});

test('the background releases the screen and stops every native listener', () => {
    const { emit, clock, watched, native, listeners, levels } = startPhone();
    emit('Lux', 100);
    clock.advance(5000);
    expect([...watched].sort()).toEqual(['battery', 'lux', 'systemBrightness', 'thermal', 'touch']);
    emit('AppState', 'background');
    expect([[...watched], [...listeners.keys()], levels().at(-1)]).toEqual([[], ['AppState'], -1]);
    expect(native.release).toHaveBeenCalledTimes(1);
});
