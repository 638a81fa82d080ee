import type { Settings } from '../types/data';
import type { KeepAwakeDevice } from '../types/device';
import type { StoredValue } from '../utils/storage/storedValue';
import { withFields } from '../utils/store';

/** The tile owns the default and changes it with the app closed, so it only ever flows from there into the settings. */
export const mirrorDefault = (device: KeepAwakeDevice, settings: StoredValue<Settings>): void => {
    const copy = () => {
        const keepAwakeDefault = device.getDefault();
        settings.update(current => withFields(current, { keepAwakeDefault }));
    };
    device.on('default', copy);
    copy();
};
