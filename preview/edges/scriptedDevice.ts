import { AWAKE_DEFAULTS, type AwakeDefault } from '../../src/types/data';
import type { Battery, DeviceEvents, KeepAwakeDevice, ThermalStatus } from '../../src/types/device';
import { Store } from '../../src/utils/store';

/** Null is no reading. */
export interface Readings {
    battery: Battery | null;
    thermal: ThermalStatus | null;
    lux: number | null;
    systemBrightness: number | null;
    foreground: boolean;
    refusesAcquire: boolean;
}

type Listener = (value: never) => void;

/** A phone whose signals are set by hand and which notes what it is told. For the preview, tests and benchmarks. */
export class ScriptedDevice implements KeepAwakeDevice {
    readonly readings = new Store<Readings>({
        battery: { level: 80, charging: false },
        thermal: 'none',
        lux: 400,
        systemBrightness: 1,
        foreground: true,
        refusesAcquire: false,
    });
    readonly screen = new Store({ held: false, brightness: null as number | null, pageHoldBlocked: false });
    readonly tile = new Store<AwakeDefault>('off');
    readonly calls: ('acquire' | 'release')[] = [];

    private listeners: { event: keyof DeviceEvents; listener: Listener }[] = [];

    /** The sensors that are running. */
    get watched(): string[] {
        return this.listeners.map(({ event }) => event).filter(event => event !== 'foreground' && event !== 'default');
    }

    set(changes: Partial<Readings>): void {
        const before = this.readings.get();
        const battery = changes.battery && { ...before.battery, ...changes.battery };
        this.readings.patch({ ...changes, ...(battery && { battery }) });
        const now = this.readings.get();
        // Leaving comes first and returning last, so the app in front never acts on a reading that is about to change.
        if (before.foreground && !now.foreground) {
            this.emit('foreground', false);
        }
        if ('battery' in changes) {
            this.emit('battery', now.battery);
        }
        if ('thermal' in changes) {
            this.emit('thermal', { status: now.thermal });
        }
        if ('lux' in changes) {
            this.emit('lux', { value: now.lux });
        }
        if (!before.foreground && now.foreground) {
            this.emit('foreground', true);
        }
    }

    touch = (): void => this.emit('touch', undefined);

    tapTile = (): void =>
        this.setDefault(AWAKE_DEFAULTS[(AWAKE_DEFAULTS.indexOf(this.tile.get()) + 1) % AWAKE_DEFAULTS.length]);

    async acquire(): Promise<void> {
        if (this.readings.get().refusesAcquire) {
            throw new Error('There is no window to hold');
        }
        this.calls.push('acquire');
        this.screen.patch({ held: true });
    }

    release(): void {
        this.calls.push('release');
        this.screen.patch({ held: false });
    }

    setBrightness = (brightness: number | null): void => this.screen.patch({ brightness });
    setPageHoldBlocked = (pageHoldBlocked: boolean): void => this.screen.patch({ pageHoldBlocked });
    getBattery = (): Battery | null => this.readings.get().battery;
    getThermal = (): ThermalStatus | null => this.readings.get().thermal;
    getSystemBrightness = (): number | null => this.readings.get().systemBrightness;
    isForeground = (): boolean => this.readings.get().foreground;
    getDefault = (): AwakeDefault => this.tile.get();

    setDefault = (value: AwakeDefault): void => {
        this.tile.set(value);
        this.emit('default', value);
    };

    on<E extends keyof DeviceEvents>(event: E, listener: (value: DeviceEvents[E]) => void): () => void {
        const entry = { event, listener };
        this.listeners = [...this.listeners, entry];
        const { lux } = this.readings.get();
        if (event === 'lux' && lux !== null) {
            // A light sensor gives its first reading as soon as it starts.
            this.emit('lux', { value: lux });
        }
        return () => {
            this.listeners = this.listeners.filter(other => other !== entry);
        };
    }

    private emit<E extends keyof DeviceEvents>(event: E, value: DeviceEvents[E]): void {
        this.listeners.forEach(entry => entry.event === event && entry.listener(value as never));
    }
}
