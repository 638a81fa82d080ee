import { ScriptedDevice } from '../../preview/edges/scriptedDevice';
import { SkippingClock } from '../../preview/edges/skippingClock';
import { DEFAULT_SETTINGS } from '../../src/constants/defaults';
import { KeepAwakeSession } from '../../src/keepAwake/session';
import { Store } from '../../src/utils/store';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;

/** A session on a scripted phone, with a clock that moves only when told. */
export function startSession({ settings: changed = {}, readings = {}, rules = {} } = {}) {
    const device = new ScriptedDevice();
    device.set(readings);
    const clock = new SkippingClock();
    const settings = new Store({ ...DEFAULT_SETTINGS, ...changed });
    const site = new Store(null);
    const visit = host => site.set(host && { host, keepAwake: 'follow', mode: null, textScale: null, ...rules[host] });
    site.edit = fields => {
        const { host } = site.get();
        rules[host] = fields;
        visit(host);
    };
    visit('a.test');
    const session = new KeepAwakeSession({ device, clock, settings, site });
    return {
        device,
        clock,
        settings,
        session,
        rules,
        visit,
        status: () => session.status.get(),
        state: () => session.status.get().state,
        screen: () => device.screen.get(),
        battery: (level, charging = false) => device.set({ battery: { level, charging } }),
        leave: () => device.set({ foreground: false }),
        comeBack: () => device.set({ foreground: true }),
    };
}

export function startOn(mode = 'reading', options) {
    const phone = startSession(options);
    phone.session.pickMode(mode);
    return phone;
}
