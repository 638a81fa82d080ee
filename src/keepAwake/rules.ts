import type { AwakeDefault, Mode, Settings, SiteRule } from '../types/data';
import { type Battery, THERMAL_STATUSES, type ThermalStatus } from '../types/device';

export type AwakeState = 'inactive' | 'active' | 'pausedBattery' | 'pausedThermal' | 'expired';

/** Who decided: the site's rule, an Off on an Always-on site, the sheet's switch or the global default. */
export type Source = 'site' | 'siteOverridden' | 'session' | 'default';

export interface Choices {
    rule: Pick<SiteRule, 'keepAwake' | 'mode'> | null;
    /** The user turned keep-awake off on this Always-on site. */
    offHere: boolean;
    /** Null until the user uses the sheet. */
    toggle: AwakeDefault | null;
    globalDefault: AwakeDefault;
}

export interface Wish {
    mode: AwakeDefault;
    source: Source;
}

export interface Conditions {
    wish: Wish;
    foreground: boolean;
    refused: boolean;
    expired: boolean;
    hot: boolean;
    lowBattery: boolean;
}

/** A paused battery must rise this many points, so that the screen doesn't flap at the threshold. */
export const RESUME_MARGIN = 5;

export const modeOrReading = (choice: AwakeDefault): Mode => (choice === 'off' ? 'reading' : choice);

/** What the user asks for: the site's rule, else the sheet's switch, else the default. */
export const resolveWish = ({ rule, offHere, toggle, globalDefault }: Choices): Wish => {
    if (rule?.keepAwake === 'never') {
        return { mode: 'off', source: 'site' };
    }
    if (rule?.keepAwake === 'on') {
        return offHere
            ? { mode: 'off', source: 'siteOverridden' }
            : { mode: rule.mode ?? modeOrReading(globalDefault), source: 'site' };
    }
    return toggle ? { mode: toggle, source: 'session' } : { mode: globalDefault, source: 'default' };
};

export const deriveState = ({ wish, foreground, refused, expired, hot, lowBattery }: Conditions): AwakeState => {
    if (wish.mode === 'off' || !foreground || refused) {
        return 'inactive';
    }
    if (expired) {
        return 'expired';
    }
    if (hot) {
        return 'pausedThermal';
    }
    return lowBattery ? 'pausedBattery' : 'active';
};

export const isPaused = (state: AwakeState): boolean => state === 'pausedBattery' || state === 'pausedThermal';

/** On as the user sees it: holding the screen, or about to again once a pause ends. */
export const isOn = (state: AwakeState): boolean => state === 'active' || isPaused(state);

/** Keep-awake has let go by itself. */
export const hasLetGo = (state: AwakeState): boolean => state === 'expired' || isPaused(state);

export const isBatteryLow = (wasLow: boolean, battery: Battery | null, threshold: number): boolean =>
    battery !== null &&
    !battery.charging &&
    (wasLow ? battery.level < threshold + RESUME_MARGIN : battery.level <= threshold);

/** No status lies between moderate and severe, so heat needs no memory of the last reading. */
export const isHot = (status: ThermalStatus | null, { thermalPause }: Settings): boolean =>
    thermalPause && status !== null && THERMAL_STATUSES.indexOf(status) >= THERMAL_STATUSES.indexOf('severe');

const VIEWING_FLOOR = 0.5;

/** The lowest brightness that the mode allows, or null when brightness is left to the system. */
export const dimFloorFor = (mode: Mode, { smartDim, dimFloor }: Settings): number | null => {
    if (!smartDim || mode === 'presentation') {
        return null;
    }
    return mode === 'viewing' ? Math.max(VIEWING_FLOOR, dimFloor) : dimFloor;
};

/** Dimming never brightens: the window is overridden only while the value is below the user's own level. */
export const windowBrightness = (value: number | null, userLevel: number | null): number | null =>
    value !== null && userLevel !== null && value < userLevel ? value : null;
