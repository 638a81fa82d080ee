import type { Settings } from '../types/data';
import type { Battery, KeepAwakeDevice, ThermalStatus } from '../types/device';
import { isBatteryLow, isHot } from './rules';

/** The battery and heat latches. They keep their values while nothing listens. */
export class Pauses {
    lowBattery = false;
    hot = false;
    battery: Battery | null = null;

    private threshold: number | null = null;
    private thermal: ThermalStatus | null = null;
    private stopBattery: (() => void) | null = null;
    private stopThermal: (() => void) | null = null;

    constructor(
        private readonly device: KeepAwakeDevice,
        private readonly onReading: () => void,
    ) {}

    /** Listens only while a pause could matter, and brings the latches up to date. */
    update(needed: boolean, settings: Settings): void {
        this.watchBattery(needed);
        this.watchThermal(needed && settings.thermalPause);
        if (this.threshold !== settings.lowBatteryPercent) {
            this.threshold = settings.lowBatteryPercent;
            this.lowBattery = false;
        }
        if (needed) {
            this.lowBattery = isBatteryLow(this.lowBattery, this.battery, this.threshold);
        }
        this.hot = isHot(this.thermal, settings);
    }

    private watchBattery(on: boolean): void {
        if (!on) {
            this.stopBattery?.();
            this.stopBattery = null;
        } else if (!this.stopBattery) {
            this.stopBattery = this.device.on('battery', battery => {
                this.battery = battery;
                this.onReading();
            });
            this.battery = this.device.getBattery();
        }
    }

    private watchThermal(on: boolean): void {
        if (!on) {
            this.stopThermal?.();
            this.stopThermal = null;
        } else if (!this.stopThermal) {
            this.stopThermal = this.device.on('thermal', ({ status }) => {
                this.thermal = status;
                this.onReading();
            });
            this.thermal = this.device.getThermal();
        }
    }
}
