export const firebaseFiles: { android: string; ios: string } | null;
