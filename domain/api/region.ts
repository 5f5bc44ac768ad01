/** Where the functions are deployed and called. Set it to the region nearest the database. */
export const FUNCTIONS_REGION = 'us-central1';
