/** The subset of AsyncStorage that zustand's and React Query's persisters use. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The session token, in the keychain or keystore. */
export interface TokenStorage {
  getToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Photos that wait for upload, by scan id. They survive a restart. */
export interface PhotoFiles {
  /** Stores the camera's temporary photo as an upright JPEG, reduced to upload size. */
  savePhoto(scanId: string, temporaryUri: string): Promise<void>;
  /** For display. Do not persist it: the app's directory moves when iOS updates the app. */
  getPhotoUri(scanId: string): string;
  /** For `formData.append('photo', part)`. Returns null if the file does not exist. */
  getUploadPart(scanId: string): Promise<Blob | null>;
  /** Does nothing if the file does not exist. */
  deletePhoto(scanId: string): void;
}
