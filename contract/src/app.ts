/** The app's bundle identifier on iOS, and its package name on Android. */
export const APP_ID = 'com.stoopside.app';
