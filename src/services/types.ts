export type Unsubscribe = () => void;

/** `undetermined`: the system prompt can still be shown. `denied`: only Settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';
