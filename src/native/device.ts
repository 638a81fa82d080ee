import { AppState, type EventSubscription } from 'react-native';
import { windowBrightness } from '../keepAwake/rules';
import { AWAKE_DEFAULTS, type AwakeDefault } from '../types/data';
import { type Battery, type DeviceEvents, type KeepAwakeDevice, THERMAL_STATUSES } from '../types/device';
import { systemClock } from '../utils/alarm';
import NativeAwakeTile from './NativeAwakeTile';
import NativeKeepAwake, { type BatteryReport } from './NativeKeepAwake';

const reading = (value: number): number | null => (value >= 0 ? value : null);
const batteryOf = (report: BatteryReport): Battery | null => (report.level >= 0 ? report : null);
const thermalOf = (status: number) => THERMAL_STATUSES[status] ?? null;
const getDefault = (): AwakeDefault => {
    const stored = NativeAwakeTile.getDefault();
    return AWAKE_DEFAULTS.find(choice => choice === stored) ?? 'off';
};

const until = (subscription: EventSubscription) => () => subscription.remove();

/** Runs the native listener until the returned function is called. Each signal has one user at a time. */
const watch = (signal: string, subscription: EventSubscription): (() => void) => {
    NativeKeepAwake.watch(signal, true);
    return () => {
        subscription.remove();
        NativeKeepAwake.watch(signal, false);
    };
};

const SOURCES: { [E in keyof DeviceEvents]: (listener: (value: DeviceEvents[E]) => void) => () => void } = {
    battery: listener =>
        watch(
            'battery',
            NativeKeepAwake.onBattery(report => listener(batteryOf(report))),
        ),
    thermal: listener =>
        watch(
            'thermal',
            NativeKeepAwake.onThermal(status => listener({ status: thermalOf(status) })),
        ),
    lux: listener =>
        watch(
            'lux',
            NativeKeepAwake.onLux(lux => listener({ value: reading(lux) })),
        ),
    touch: listener =>
        watch(
            'touch',
            NativeKeepAwake.onTouch(() => listener(undefined)),
        ),
    foreground: listener => until(AppState.addEventListener('change', state => listener(state === 'active'))),
    default: listener => until(NativeAwakeTile.onChange(() => listener(getDefault()))),
};

/** Passes brightness to the window only while it is below the user's own level, which may move meanwhile. */
const createBrightness = () => {
    let wanted: number | null = null;
    let applied: number | null = null;
    let userLevel: number | null = null;
    let stopWatching: (() => void) | null = null;

    const apply = () => {
        const next = windowBrightness(wanted, userLevel);
        if (next !== applied) {
            applied = next;
            NativeKeepAwake.setBrightness(next ?? -1);
        }
    };
    const onUserLevel = (level: number) => {
        userLevel = reading(level);
        apply();
    };

    return (value: number | null) => {
        wanted = value;
        if (value === null) {
            stopWatching?.();
            stopWatching = null;
        } else if (!stopWatching) {
            stopWatching = watch('systemBrightness', NativeKeepAwake.onSystemBrightness(onUserLevel));
            userLevel = reading(NativeKeepAwake.getSystemBrightness());
        }
        apply();
    };
};

export const device: KeepAwakeDevice = {
    acquire: () => NativeKeepAwake.acquire(),
    release: () => NativeKeepAwake.release(),
    setBrightness: createBrightness(),
    setPageHoldBlocked: blocked => NativeKeepAwake.setPageHoldBlocked(blocked),
    getBattery: () => batteryOf(NativeKeepAwake.getBattery()),
    getThermal: () => thermalOf(NativeKeepAwake.getThermal()),
    getSystemBrightness: () => reading(NativeKeepAwake.getSystemBrightness()),
    isForeground: () => AppState.currentState === 'active',
    getDefault,
    setDefault: value => NativeAwakeTile.setDefault(value),
    on: (event, listener) => SOURCES[event](listener),
};

export const clock = systemClock;
