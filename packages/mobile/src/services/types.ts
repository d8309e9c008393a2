import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { AxiosInstance } from 'axios';
import type { ComponentType } from 'react';
import type { Appearance } from '../domain/types';

export type Unsubscribe = () => void;

export type KeyValueStorage = Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;

export interface TokenStore {
    readToken(): Promise<string | null>;
    writeToken(token: string): Promise<void>;
    deleteToken(): Promise<void>;
}

export interface NetworkStatus {
    /** Calls `listener` with the current state, then on every change. */
    subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface AppLifecycle {
    subscribeToForeground(listener: () => void): Unsubscribe;
}

export interface GoogleSignIn {
    /** Resolves with Google's ID token, or with null when the user cancels. */
    requestIdToken(): Promise<string | null>;
}

export interface SharedFile {
    name: string;
    mimeType: 'application/json' | 'text/csv';
    content: string;
}

export interface FileSharing {
    shareFile(file: SharedFile): Promise<void>;
    /** Deletes the app's own copies of the files that it has shared. */
    deleteSharedFiles(): Promise<void>;
}

export interface DateTimePickerProps {
    value: Date;
    minimumDate: Date;
    maximumDate: Date;
    /** `date` can exceed `maximumDate`, because Android's time dialog has no maximum. */
    onConfirm: (date: Date) => void;
    onDismiss: () => void;
}

export interface Clock {
    getCurrentTime(): Date;
}

/** Everything that the app needs from outside its JavaScript. An entry point builds it and passes it to `<App>`. */
export interface Services {
    apiClient: AxiosInstance;
    storage: KeyValueStorage;
    tokenStore: TokenStore;
    networkStatus: NetworkStatus;
    appLifecycle: AppLifecycle;
    googleSignIn: GoogleSignIn;
    fileSharing: FileSharing;
    /** Open for as long as it is mounted. */
    DateTimePicker: ComponentType<DateTimePickerProps>;
    /** Applies `appearance` to the system's own views, such as pickers and the navigation bar. */
    setNativeAppearance: (appearance: Appearance) => void;
    clock: Clock;
    generateId(): string;
}
