/** Where the functions are deployed and where the app calls them. Keep it the same as the Firestore location. */
export const FUNCTIONS_REGION = 'us-central1';
