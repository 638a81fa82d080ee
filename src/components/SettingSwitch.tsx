import { useSetting } from '../hooks/useSetting';
import type { Settings } from '../types/data';
import type { RowTextProps } from './RowText';
import SwitchRow from './SwitchRow';

interface SettingSwitchProps extends RowTextProps {
    setting: { [K in keyof Settings]: Settings[K] extends boolean ? K : never }[keyof Settings];
}

const SettingSwitch = ({ setting, ...text }: SettingSwitchProps) => {
    const [value, setValue] = useSetting(setting);
    return <SwitchRow value={value} onChange={setValue} {...text} />;
};

export default SettingSwitch;
