import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Backend } from '../utils/storage/storedValue';

export const storage: Backend = createAsyncStorage('keepAwakeBrowser');
