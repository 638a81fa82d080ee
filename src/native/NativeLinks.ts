import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

/** Links from and to other apps. */
export interface Spec extends TurboModule {
    /** Links opened with this app and text shared to it, oldest first. Each is given once. */
    takeIncoming(): string[];
    /** Opens a `mailto:`, `tel:`, `intent:` or app link in a browsable activity. False when no app takes it. */
    openExternal(url: string): Promise<boolean>;

    /** `takeIncoming` has something new. */
    readonly onIncoming: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('Links');
