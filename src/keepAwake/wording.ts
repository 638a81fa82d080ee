import type { AwakeDefault } from '../types/data';
import type { Strings } from '../types/strings';
import type { Source } from './rules';
import type { AwakeStatus } from './session';

export type AwakeLabel = AwakeDefault | 'pausedBattery' | 'pausedThermal' | 'expired' | 'refused';
type Reason = keyof Strings['why'];

export const labelOf = ({ state, mode, refused }: AwakeStatus): AwakeLabel => {
    if (state === 'inactive') {
        return refused ? 'refused' : 'off';
    }
    return state === 'active' ? mode : state;
};

const ON: Record<Source, Reason> = {
    site: 'onSite',
    siteOverridden: 'onSite',
    session: 'onSession',
    default: 'onDefault',
};
const OFF: Record<Source, Reason> = {
    site: 'offSite',
    siteOverridden: 'offHere',
    session: 'offSession',
    default: 'offDefault',
};

/** Why the screen is or isn't being kept on. Two reasons when both pauses hold. */
export const reasonsOf = ({ state, source, refused, lowBatteryLevel }: AwakeStatus): Reason[] => {
    switch (state) {
        case 'inactive':
            return [refused ? 'refused' : OFF[source]];
        case 'active':
            return [ON[source]];
        case 'expired':
            return ['expired'];
        case 'pausedBattery':
            return ['battery'];
        case 'pausedThermal':
            return lowBatteryLevel === null ? ['heat'] : ['heat', 'battery'];
    }
};

/** 14:05 */
export const clockText = (seconds: number): string =>
    `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
